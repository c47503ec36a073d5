import { startServer } from '@/server/server';

process.on('disconnect', () => process.exit());
process.once('message', async (settings) => {
  const { url } = await startServer(settings);
  process.on('message', () => process.send(process.resourceUsage().maxRSS / 1024));
  process.send(url);
});
