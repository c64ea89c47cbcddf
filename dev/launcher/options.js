import { isDay } from '@firstfans/contract';
import { Command, InvalidArgumentError } from 'commander';

const portNumber = (text) => {
  if (/^\d+$/.test(text) && text >= 1 && text <= 65535) return Number(text);
  throw new InvalidArgumentError('Give a port from 1 to 65535.');
};

const instant = (text) => {
  const isFull = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/.test(text);
  if (isFull && isDay(text.slice(0, 10)) && !Number.isNaN(Date.parse(text)))
    return Date.parse(text);
  throw new InvalidArgumentError('Give an instant such as 2025-06-12T14:00:00Z.');
};

export const readOptions = () =>
  new Command('npm run dev --')
    .description('Runs the catalog server and the browser preview, on loopback.')
    .option('--database', 'serve the catalog at DATABASE_URL instead of the sample')
    .option('--port <port>', "the preview's port", portNumber, 8081)
    .option('--api-port <port>', "the catalog server's port", portNumber, 4000)
    .option('--now <instant>', 'start the clock of app and server at this instant', instant)
    .parse()
    .opts();
