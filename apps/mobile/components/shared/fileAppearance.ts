import type { IconComponent, TintName } from '@waxwing/ui';
import Calendar from 'lucide-react-native/icons/calendar';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileImage from 'lucide-react-native/icons/file-image';
import FileMusic from 'lucide-react-native/icons/file-music';
import FilePlay from 'lucide-react-native/icons/file-play';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Presentation from 'lucide-react-native/icons/presentation';

export interface FileAppearance {
  icon: IconComponent;
  tint?: TintName;
}

const FILE_TYPES: { mime: RegExp; extension: RegExp; appearance: FileAppearance }[] = [
  {
    mime: /^image\//,
    extension: /\.(png|jpe?g|gif|webp|heic)$/,
    appearance: { icon: FileImage, tint: 'orange' },
  },
  { mime: /^video\//, extension: /\.(mp4|mov|webm)$/, appearance: { icon: FilePlay, tint: 'purple' } },
  { mime: /^audio\//, extension: /\.(mp3|m4a|wav)$/, appearance: { icon: FileMusic, tint: 'teal' } },
  { mime: /\/pdf$/, extension: /\.pdf$/, appearance: { icon: FileText, tint: 'pink' } },
  {
    mime: /spreadsheet|excel|csv/,
    extension: /\.(xlsx?|ods|csv|numbers)$/,
    appearance: { icon: FileSpreadsheet, tint: 'green' },
  },
  {
    mime: /presentation|powerpoint/,
    extension: /\.(pptx?|odp|key)$/,
    appearance: { icon: Presentation, tint: 'orange' },
  },
  { mime: /^text\/calendar/, extension: /\.ics$/, appearance: { icon: Calendar, tint: 'teal' } },
  { mime: /zip|x-tar|rar|7z/, extension: /\.(zip|gz|tar|rar|7z)$/, appearance: { icon: FileArchive } },
  {
    mime: /^text\/|word|opendocument/,
    extension: /\.(docx?|odt|rtf|txt|md|pages)$/,
    appearance: { icon: FileText, tint: 'blue' },
  },
];

/** The extension decides first, since mail often labels every attachment `application/octet-stream`. */
export function getFileAppearance({ name, mime }: { name: string; mime: string }): FileAppearance {
  const fileType =
    FILE_TYPES.find(({ extension }) => extension.test(name.toLowerCase())) ??
    FILE_TYPES.find((type) => type.mime.test(mime.toLowerCase()));
  return fileType?.appearance ?? { icon: File };
}
