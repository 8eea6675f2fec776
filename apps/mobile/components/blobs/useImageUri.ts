import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../../hooks/useServices';

export function useImageUri(fileUri: string | undefined): string | undefined {
  const services = useServices();
  return useQuery({
    queryKey: ['imageUri', fileUri],
    queryFn: fileUri === undefined ? skipToken : () => services.getImageUri(fileUri),
    staleTime: Infinity,
    gcTime: 0,
  }).data;
}
