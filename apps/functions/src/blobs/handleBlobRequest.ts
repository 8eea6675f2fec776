import type { HttpHandler } from '../feature';

export const handleBlobHttpRequest: HttpHandler = async (_services, _request, response) => {
  response.sendStatus(503);
};
