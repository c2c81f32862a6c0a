import type { ServerProcess } from '../backend/serverProcess';
import { MEMBERS } from './members';
import { createUser, type SeedUsers } from './users';

async function seedUsers(apiUrl: string): Promise<SeedUsers> {
  const entries = await Promise.all(
    Object.entries(MEMBERS).map(async ([key, member]) => [key, await createUser(apiUrl, member)]),
  );
  return Object.fromEntries(entries);
}

/** Fills an empty database with fictional content, through the server's API. */
export async function seedDatabase(server: ServerProcess): Promise<void> {
  const users = await seedUsers(server.url);
  await server.grantModerator(users.moderator.email);
}
