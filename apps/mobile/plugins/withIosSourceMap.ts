import { appendFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins.js';

const SOURCE_MAP_SETTING = 'export SOURCEMAP_FILE="$DERIVED_FILE_DIR/main.jsbundle.map"';

/** Hermes embeds its debug information in the bundle unless it writes a source map, as on Android. */
const withIosSourceMap: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (projectConfig) => {
      const environmentPath = join(projectConfig.modRequest.platformProjectRoot, '.xcode.env');
      const environment = await readFile(environmentPath, 'utf8');
      if (!environment.includes(SOURCE_MAP_SETTING)) {
        await appendFile(environmentPath, `\n${SOURCE_MAP_SETTING}\n`);
      }
      return projectConfig;
    },
  ]);

export default withIosSourceMap;
