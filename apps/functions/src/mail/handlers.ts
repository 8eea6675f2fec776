import type { mailOperations } from '@waxwing/core/mail/operations';
import type { OperationHandlers } from '../feature';
import { deleteMail } from './deleteMail';
import { deleteMailAlias, saveMailAlias } from './organizing/aliases';
import { endSnoozes } from './organizing/snooze';
import { cancelMail } from './outbound/cancelMail';
import { sendMail } from './outbound/sendMail';
import { recheckMailSender } from './recheckMailSender';

export const mailHandlers: OperationHandlers<typeof mailOperations> = {
  sendMail,

  async cancelMail({ services, caller }, { messageId }) {
    return { isDraft: await cancelMail(services, caller.memberId, messageId) };
  },

  deleteMail: (context, { messageIds }) => deleteMail(context, messageIds),

  endSnoozes: ({ services, caller }, { endAt }) => endSnoozes(services, caller.memberId, endAt),

  saveMailAlias: (context, { aliasId, alias }) => saveMailAlias(context, aliasId, alias),

  deleteMailAlias: (context, { aliasId }) => deleteMailAlias(context, aliasId),

  recheckMailSender: (context, { address }) => recheckMailSender(context, address),
};
