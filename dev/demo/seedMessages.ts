import {getCareTeamConversationId} from '../../domain/messages/conversation';
import {addMilliseconds, MINUTE_MS} from '../../domain/time/duration';
import {openThread, sendMessage} from '../backend/directMessages';
import {storeFile} from '../media/directUploads';
import {renderPicture} from './demoFiles';
import type {DemoHome} from './demoHome';
import {MINT_TEA, type Picture} from './demoPictures';

type DemoMessage = {
  sender: keyof DemoHome['members'];
  minutesAgo: number;
  text: string;
  picture?: Picture;
};

const CARE_TEAM_MESSAGES: DemoMessage[] = [
  {sender: 'care', minutesAgo: 1075, text: 'Tea time. She showed us how.', picture: MINT_TEA},
  {sender: 'family', minutesAgo: 96, text: 'شكرًا على الصورة. كيف نامت أمي الليلة؟'},
  {
    sender: 'secondNurse',
    minutesAgo: 41,
    text: 'She slept well and ate all her breakfast. She would love a call after 16:00.',
  },
];

const DOCTOR_MESSAGES: DemoMessage[] = [
  {sender: 'nurse', minutesAgo: 24, text: 'His blood results are in. Could you look before noon?'},
  {sender: 'doctor', minutesAgo: 12, text: 'Yes, I will come to his room after my round.'},
];

const STAFF_MESSAGES: DemoMessage[] = [
  {sender: 'admin', minutesAgo: 2900, text: 'Sunday’s family lunch: 14 guests so far.'},
  {sender: 'general', minutesAgo: 2840, text: 'Noted. I will set three tables by the window.'},
];

const OFFICE_MESSAGES: DemoMessage[] = [
  {sender: 'family', minutesAgo: 4400, text: 'Can I pay by bank transfer from abroad?'},
  {sender: 'admin', minutesAgo: 4310, text: 'Of course. Please quote the invoice number.'},
];

const seedThread = async (
  {server, now, facilityId, members}: DemoHome,
  conversationId: string,
  messages: DemoMessage[],
): Promise<void> => {
  for (const {sender, minutesAgo, text, picture} of messages) {
    const scope = {facilityId, conversationId, kind: 'photo'} as const;
    const photo =
      picture && (await storeFile(members[sender], scope, await renderPicture(picture)));
    server.setNow(addMilliseconds(now, -minutesAgo * MINUTE_MS));
    await sendMessage(server, members[sender], conversationId, {
      text,
      ...(photo && {kind: 'photo', photoKey: photo.key}),
    });
  }
};

export const seedMessages = async (home: DemoHome): Promise<void> => {
  const {server} = home;
  const {admin, doctor, nurse, care, general, family} = home.members;
  const {fatima, marcel} = home.residentIds;

  await seedThread(home, await openThread(server, [family, admin], fatima), OFFICE_MESSAGES);
  await seedThread(home, await openThread(server, [admin, nurse, care, general]), STAFF_MESSAGES);
  await seedThread(home, getCareTeamConversationId(fatima), CARE_TEAM_MESSAGES);
  await seedThread(home, await openThread(server, [nurse, doctor], marcel), DOCTOR_MESSAGES);
};
