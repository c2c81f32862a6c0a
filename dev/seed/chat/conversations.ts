import type { Schemas } from '@/api/types';

import type { MemberKey } from '../members';

const HOUR = 60;
const DAY = 24 * HOUR;

export interface MessageDefinition {
  sender: MemberKey;
  minutesAgo: number;
  text?: string;
  /** The name by which a later message's `replyTo` or `forwardOf` refers to this one. */
  key?: string;
  replyTo?: string;
  forwardOf?: string;
  mentions?: MemberKey[];
  /** The name on the sign of each drawn storefront. */
  images?: string[];
  linkPreview?: { url: string; title: string };
  editedText?: string;
  isDeleted?: boolean;
}

export interface ConversationDefinition {
  group?: { name: string; topic: Schemas['GroupTopic'] };
  creator: MemberKey;
  invitees: [MemberKey, ...MemberKey[]];
  messages: MessageDefinition[];
  /** The number of messages at the end that nobody has read. */
  unreadCount?: number;
}

/** A forwarded message must be defined before its copy. */
export const CONVERSATIONS: ConversationDefinition[] = [
  {
    group: { name: 'Konpa Montréal', topic: 'interest' },
    creator: 'jude',
    invitees: ['rose', 'member', 'sabine', 'kervens', 'evens'],
    messages: [
      { sender: 'jude', minutesAgo: 8 * DAY, text: 'Bienvenue à tous ! Byenveni tout moun 🎺' },
      {
        sender: 'rose',
        minutesAgo: 8 * DAY - 20,
        key: 'dance',
        text: 'Bal konpa vendredi à 21 h, à Saint-Michel. Cours gratuit à 20 h !',
      },
      { sender: 'evens', minutesAgo: 8 * DAY - 45, text: 'Danse youn pou mwen 😄' },
      { sender: 'jude', minutesAgo: 7 * DAY, text: 'Who is coming on Friday?' },
    ],
  },
  {
    creator: 'member',
    invitees: ['nadege'],
    messages: [
      {
        sender: 'member',
        minutesAgo: 5 * DAY + 90,
        text: 'Bonjou Nadège! Ou gen plas pou trese samdi?',
      },
      { sender: 'nadege', minutesAgo: 5 * DAY + 60, text: 'Wi cheri, vini a 10è.' },
      {
        sender: 'nadege',
        minutesAgo: 5 * DAY + 59,
        text: 'Nou fèk pentire devan an!',
        images: ['Bèl Très Studio'],
      },
      { sender: 'member', minutesAgo: 5 * DAY, text: 'Li bèl anpil. Mèsi, n a wè samdi 🙏🏾' },
    ],
  },
  {
    group: { name: 'Nurses in Boston', topic: 'industry' },
    creator: 'fabiola',
    invitees: ['member', 'guerline', 'stanley', 'moderator'],
    messages: [
      {
        sender: 'fabiola',
        minutesAgo: 4 * DAY + 2 * HOUR,
        text: 'Study group on Thursday at 6. Where should we meet?',
      },
      { sender: 'guerline', minutesAgo: 4 * DAY + HOUR, text: 'Nenpòt kote ki gen pate cho!' },
      {
        sender: 'member',
        minutesAgo: 4 * DAY,
        images: ['Kafe Lakay', 'Pate Cho', 'Boulanjri Solèy'],
      },
    ],
  },
  {
    creator: 'wilner',
    invitees: ['member'],
    messages: [
      { sender: 'wilner', minutesAgo: DAY + 30, text: 'Sak pase Farah?' },
      {
        sender: 'wilner',
        minutesAgo: DAY + 29,
        text: 'I’m in Montréal next week. Anything good going on?',
      },
      { sender: 'member', minutesAgo: DAY + 12, text: 'N ap boule! You’d love this:' },
      { sender: 'member', minutesAgo: DAY + 11, forwardOf: 'dance' },
      { sender: 'wilner', minutesAgo: DAY, text: 'Packing my dancing shoes' },
    ],
  },
  {
    creator: 'member',
    invitees: ['owner'],
    unreadCount: 1,
    messages: [
      {
        sender: 'member',
        minutesAgo: DAY + 3 * HOUR,
        text: 'Bonswa Mirlande! Could I order two trays of griyo for this weekend?',
      },
      {
        sender: 'owner',
        minutesAgo: DAY + 2 * HOUR,
        key: 'sides',
        text: 'Of course. With bannann peze and pikliz?',
      },
      {
        sender: 'member',
        minutesAgo: 55,
        replyTo: 'sides',
        text: 'Yes, extra pikliz. Can I pick it up on Saturday at 4?',
      },
      { sender: 'owner', minutesAgo: 48, text: 'Saturday at 4 works for us' },
    ],
  },
  {
    creator: 'mikael',
    invitees: ['owner'],
    unreadCount: 1,
    messages: [
      { sender: 'mikael', minutesAgo: 35, text: 'Bonjou! Do you deliver soup joumou to Queens?' },
    ],
  },
  {
    group: { name: 'Flatbush Neighbors', topic: 'neighborhood' },
    creator: 'member',
    invitees: ['wilner', 'owner', 'mikael', 'nadege', 'stanley', 'patrick', 'lovely'],
    unreadCount: 2,
    messages: [
      {
        sender: 'nadege',
        minutesAgo: DAY + HOUR,
        text: 'Mèsi tout moun ki te vin netwaye blòk la!',
      },
      {
        sender: 'wilner',
        minutesAgo: 23,
        key: 'catering',
        text: 'Who caters for 40 people on Saturday?',
      },
      {
        sender: 'member',
        minutesAgo: 21,
        replyTo: 'catering',
        text: 'Ask @Mirlande Joseph',
        editedText: 'Ask @Mirlande Joseph, she did our baptism',
        mentions: ['owner'],
      },
      { sender: 'wilner', minutesAgo: 19, text: 'Wrong chat, sorry', isDeleted: true },
      { sender: 'mikael', minutesAgo: 17, text: 'Her diri djon djon is the best in Brooklyn' },
      {
        sender: 'owner',
        minutesAgo: 15,
        text: 'Mèsi! Here is the menu. https://tichodye.example/menu',
        linkPreview: { url: 'https://tichodye.example/menu', title: 'Catering menu' },
      },
    ],
  },
];
