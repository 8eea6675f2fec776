import type { HttpHandler } from '../feature';

export const handleInboundMail: HttpHandler = async (_services, _request, response) => {
  response.sendStatus(503);
};
