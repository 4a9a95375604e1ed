import { buildServer } from './buildServer';
import { buildWeb } from './buildWeb';

if (process.argv.includes('server')) await buildServer();
if (process.argv.includes('web')) await buildWeb(process.argv.includes('--quick'));
