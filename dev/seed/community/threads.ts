import { readBody } from '../apiClient';
import type { MemberKey } from '../members';
import type { ApiUser, SeedUsers } from '../users';

interface ThreadDefinition {
  author: MemberKey;
  title: string;
  body: string;
  comments: [author: MemberKey, text: string][];
}

/** In the forum's order: the most recently active thread first. */
const THREADS: ThreadDefinition[] = [
  {
    author: 'rose',
    title: 'Où trouver du djon djon à Laval ?',
    body: 'Ma mère arrive samedi et j’ai promis un vrai riz. Vos bonnes adresses ?',
    comments: [
      ['jude', 'Essaie les épiceries antillaises du boulevard des Laurentides, vers Pont-Viau.'],
      ['sabine', 'Prends-le séché et entier. Les cubes donnent la couleur, mais pas le goût.'],
      ['lovely', 'Si ou pa jwenn, di m. Kouzin mwen ap soti Okap jedi, li ka pote yon ti sache.'],
      ['owner', 'Soak it in warm water for 30 minutes, then strain it twice. Add lima beans!'],
      ['member', 'Saving this for Sunday. Does anyone add shrimp?'],
      ['rose', 'Mèsi tout moun ! J’en ai trouvé ce matin. Et oui, crevettes obligatoires.'],
    ],
  },
  {
    author: 'jude',
    title: 'Envoyer un baril aux Cayes',
    body: 'Quel transporteur avez-vous utilisé cette année, et en combien de temps ?',
    comments: [
      ['patrick', 'Mine took seven weeks from Miami. Ask whether customs fees are included.'],
      ['evens', 'Wout Sid la difisil kounye a. Chwazi yon konpayi ki pase pa Miragwàn.'],
      ['guerline', 'Fè foto tout sa ou mete ladan l, epi ekri de nimewo telefòn sou dwoum nan.'],
      ['jude', 'Très utile, merci. Je vous dirai combien de temps ça a pris.'],
    ],
  },
  {
    author: 'mikael',
    title: 'Kreyòl classes for kids in Queens?',
    body: 'My twins are seven. They understand their grandmother but answer in English. I am looking for a Saturday class, or a few families who want to start one.',
    comments: [
      ['wilner', 'Count us in. Our church hall is free on Saturday mornings.'],
      ['nadege', 'Mwen te pwofesè lekòl Jakmèl. Mwen ka ede de fwa pa mwa.'],
      ['fabiola', 'Start with songs and tim tim riddles. That is what worked for mine.'],
    ],
  },
  {
    author: 'nadege',
    title: 'Kiyès ki konn fè bon soup joumou pou 60 moun?',
    body: 'N ap prepare yon fèt pou granmoun yo nan Flatbush. M ap chèche yon moun ki ka fè manje a epi livre l.',
    comments: [
      ['owner', 'Nou fè sa chak ane. Voye yon mesaj ban mwen pou nou pale pri.'],
      ['stanley', 'I can drive it over if you need a van.'],
    ],
  },
  {
    author: 'member',
    title: 'Looking for a tax preparer who speaks Kreyòl',
    body: 'My father wants to ask his own questions this year instead of going through me. Brooklyn or by phone.',
    comments: [
      ['wilner', 'Augustin Tax & Notary did ours. Very patient with my mother.'],
      ['stanley', 'Thank you, Wilner. Farah, he can call any weekday.'],
    ],
  },
  {
    author: 'kervens',
    title: 'Match foutbòl chak dimanch nan Santiago',
    body: 'Nou jwe a 4è nan Quilicura. Tout nivo byenvini, pote yon mayo ble ak yon mayo wouj.',
    comments: [['evens', 'Bèl bagay! Voye foto pou nou.']],
  },
  {
    author: 'fabiola',
    title: 'Study group for the nursing exam',
    body: 'Three of us meet online on Tuesday evenings. Nurses trained in Haiti are especially welcome.',
    comments: [],
  },
];

/** Returns the new thread's id. */
export async function createThread(author: ApiUser, title: string, body = ''): Promise<string> {
  return (await readBody(author.api.POST('/threads', { body: { title, body } }))).id;
}

/** Returns the new comment's id. */
export async function createComment(
  author: ApiUser,
  threadId: string,
  text: string,
): Promise<string> {
  const params = { path: { id: threadId } };
  return (await readBody(author.api.POST('/threads/{id}/comments', { params, body: { text } }))).id;
}

export async function seedThreads(users: SeedUsers): Promise<void> {
  for (const { author, title, body, comments } of [...THREADS].reverse()) {
    const threadId = await createThread(users[author], title, body);
    for (const [commenter, text] of comments) await createComment(users[commenter], threadId, text);
  }
}
