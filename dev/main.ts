import { startBackend } from './backend';
import { getDatabaseUrl } from './database';
import { ALL_INTERFACES_HOST, getLoopbackUrl, readDevPorts } from './devConfig';
import { getErrorMessage } from './errorMessage';
import { runExpoCli } from './expoCli';
import { startInbox } from './inbox';
import { startPanelServer } from './panelServer';
import { assertPortsAreFree } from './portCheck';
import { waitForPreviewBuild } from './previewBuild';
import { startSampleSimulators } from './seed/sampleSimulators';
import { seedSampleData } from './seed/seedSampleData';
import { formatStartupMessage } from './startupMessage';

// Everything but Expo runs in this process, and execa ends Expo when this process exits.
async function main(): Promise<void> {
  const ports = readDevPorts();
  await assertPortsAreFree(ports);

  const inbox = await startInbox(ports.INBOX_PORT);
  const backend = await startBackend(inbox, {
    databaseUrl: getDatabaseUrl(),
    host: ALL_INTERFACES_HOST,
    port: ports.PORT,
  });
  const sessions = await seedSampleData(backend);
  const personPositions = await startSampleSimulators(sessions);
  await startPanelServer(ports, inbox, personPositions);

  console.log('Building the preview. The first build takes about a minute.');
  const expoProcess = runExpoCli(['start', '--localhost', '--port', String(ports.PREVIEW_PORT)], {
    env: { EXPO_PUBLIC_PANEL_URL: getLoopbackUrl(ports.PANEL_PORT), EXPO_NO_METRO_LAZY: '1' },
    stdout: 'inherit',
    stderr: 'inherit',
  });
  await Promise.race([expoProcess, waitForPreviewBuild(getLoopbackUrl(ports.PREVIEW_PORT))]);

  console.log(formatStartupMessage(ports));
  await expoProcess;
}

try {
  await main();
  process.exit(0);
} catch (error) {
  console.error(getErrorMessage(error));
  process.exit(1);
}
