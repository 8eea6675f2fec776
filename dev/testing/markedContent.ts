import { buildEventForm } from './calendar';
import { createTestGroup, getChatId, receiveMessage, sendText } from './chatBuilders';
import { buildContactFields } from './contacts';
import { receiveMail, sendMail, waitForMail, writeDraft } from './mail';
import { uploadTextFile } from './storage';
import type { TestBackend } from './testBackend';
import type { MemberDevice } from './testDevice';
import { waitUntil } from './waitUntil';

/** Content that only its readers' devices can decrypt. Each marker is one word that occurs nowhere else. */
export const PRIVATE_MARKERS = {
  inboundBody: 'markerinboundbody',
  inboundAttachmentName: 'markerinboundname',
  inboundAttachment: 'markerinboundbytes',
  memberMailBody: 'markermemberbody',
  outsideMailBody: 'markeroutsidebody',
  mailAttachmentName: 'markermailname',
  mailAttachment: 'markermailbytes',
  draftBody: 'markerdraftbody',
  chatText: 'markerchattext',
  chatEdit: 'markerchatedit',
  chatDraft: 'markerchatdraft',
  chatAttachmentName: 'markerchatname',
  chatAttachment: 'markerchatbytes',
  groupText: 'markergrouptext',
  noteTitle: 'markernotetitle',
  noteBody: 'markernotebody',
  folderName: 'markerfoldername',
  fileName: 'markerfilename',
  fileContent: 'markerfilebytes',
};

/** Content that the server stores readably. */
export const METADATA_MARKERS = {
  inboundSubject: 'markerinboundsubject',
  memberMailSubject: 'markermembersubject',
  groupTitle: 'markergrouptitle',
  contactName: 'markercontactname',
  eventTitle: 'markereventtitle',
  taskTitle: 'markertasktitle',
  signature: 'markersignature',
};

const markers = { ...PRIVATE_MARKERS, ...METADATA_MARKERS };

async function writeMail(backend: TestBackend, owner: MemberDevice, peer: MemberDevice): Promise<void> {
  const { drafts } = owner.session.mail;
  await receiveMail(backend, owner, {
    from: 'Amir Khan <amir@khan.example>',
    subject: markers.inboundSubject,
    html: `<p>${markers.inboundBody}</p>`,
    attachments: [{ filename: markers.inboundAttachmentName, content: markers.inboundAttachment }],
  });
  const file = await owner.createLocalFile(markers.mailAttachmentName, markers.mailAttachment);
  await sendMail(owner, {
    to: [peer.account.email],
    subject: markers.memberMailSubject,
    bodyHtml: `<p>${markers.memberMailBody}</p>`,
    attachments: await drafts.uploadAttachments({ attachments: [] }, [file]),
  });
  await waitForMail(peer, markers.memberMailSubject);
  await sendMail(owner, {
    to: ['amir@khan.example'],
    subject: 'Offer',
    bodyHtml: `<p>${markers.outsideMailBody}</p>`,
  });
  await drafts.save(
    await writeDraft(owner, { subject: 'Unfinished', bodyHtml: `<p>${markers.draftBody}</p>` }),
  );
}

async function writeChat(owner: MemberDevice, peer: MemberDevice): Promise<void> {
  const { chat, blobs } = owner.session;
  const conversationId = getChatId(owner, peer);
  await sendText(owner, conversationId, markers.chatText);
  await chat.editMessage(await sendText(owner, conversationId, 'Typo'), markers.chatEdit);
  const attachment = await blobs.uploadFile(
    await owner.createLocalFile(markers.chatAttachmentName, markers.chatAttachment),
  );
  await receiveMessage(
    peer,
    await chat.sendMessage(conversationId, { attachments: [{ ...attachment, aspectRatio: null }] }),
  );
  await chat.drafts.saveDraft(conversationId, { text: markers.chatDraft, attachments: [], replyToId: null });
  const groupId = await createTestGroup(owner, [peer], markers.groupTitle);
  await receiveMessage(owner, await sendText(peer, groupId, markers.groupText));
}

async function writeFiles(owner: MemberDevice, peer: MemberDevice): Promise<void> {
  const { files } = owner.session;
  const folderId = await files.createFolder(markers.folderName);
  const fileId = await uploadTextFile(owner, markers.fileName, markers.fileContent, folderId);
  await files.share(fileId, [peer.account.memberId]);
  await waitUntil(() => peer.session.files.records.get(fileId));
  await peer.session.files.offline.pin(fileId);
  await waitUntil(() => peer.session.files.offline.pins.get(fileId)?.downloadedBlobId);
}

async function writeOrganizerItems(owner: MemberDevice, { account: peer }: MemberDevice): Promise<void> {
  const { notes, contacts, calendar, tasks, settings, services } = owner.session;
  const noteContent = { title: markers.noteTitle, bodyHtml: `<p>${markers.noteBody}</p>` };
  await notes.saveText(services.crypto.createId(), noteContent, {});
  await contacts.records.create(buildContactFields({ name: markers.contactName }));
  const attendees = [{ name: peer.displayName, email: peer.email }];
  await calendar.createEvent(buildEventForm({ title: markers.eventTitle, attendees }));
  const listId = await tasks.createList('Launch');
  await tasks.shareList(listId, [peer.memberId]);
  await tasks.createTask({ listId, title: markers.taskTitle, assigneeId: peer.memberId });
  await settings.update({ signature: markers.signature });
}

/** Writes every marker through the feature that it is named after, and resolves once the server has them all. */
export async function writeMarkedContent(
  backend: TestBackend,
  owner: MemberDevice,
  peer: MemberDevice,
): Promise<void> {
  await writeMail(backend, owner, peer);
  await writeChat(owner, peer);
  await writeFiles(owner, peer);
  await writeOrganizerItems(owner, peer);
  await Promise.all([owner, peer].map((device) => device.waitUntilReplayed()));
}
