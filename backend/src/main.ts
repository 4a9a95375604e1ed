import { readConfig } from './platform/config';
import { createClubServer } from './server';

const server = await createClubServer(readConfig(process.env));
console.log(`The club is running at ${await server.listen()}`);
server.jobs.start();
