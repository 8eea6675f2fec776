/** A message that is not stored. The status tells the MTA to bounce it (400, 404, 413) or retry (503). */
export class InboundRefusal extends Error {
  readonly status: 400 | 404 | 413 | 503;

  constructor(status: InboundRefusal['status'], message: string) {
    super(message);
    this.name = 'InboundRefusal';
    this.status = status;
  }
}
