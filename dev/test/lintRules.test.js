import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';

const eslint = new ESLint({ cwd: `${import.meta.dirname}/../..` });

const WRONG_WAY = 'import/no-restricted-paths';

const OFFENCES = [
  ['mobile/App.js', "import '@firstfans/dev/databaseUrl.js';", WRONG_WAY],
  ['mobile/App.js', "import '../server/src/settings.js';", WRONG_WAY],
  ['server/src/main.js', "import '../../test/support/records.js';", WRONG_WAY],
  ['mobile/src/components/Card.js', "import '../features/teams/teamRules';", WRONG_WAY],
  ['mobile/src/utils/text.js', "import '../api/catalogClient';", WRONG_WAY],
  ['mobile/src/components/Card.js', "import 'react-native-share';", 'no-restricted-imports'],
  ['mobile/App.js', "import './src/services/device/clock';", 'no-restricted-imports'],
  ['contract/src/text.js', '[].toSorted();', 'no-restricted-properties'],
  ['contract/src/text.js', 'new Intl.Segmenter();', 'no-restricted-properties'],
  ['mobile/App.js', 'structuredClone({});', 'no-restricted-globals'],
  ['mobile/App.js', 'new Map().values().map(String);', 'no-restricted-syntax'],
];

for (const [filePath, code, rule] of OFFENCES) {
  test(`lint refuses ${code} in ${filePath}`, async () => {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    assert.deepEqual(
      messages.map(({ ruleId }) => ruleId),
      [rule],
    );
  });
}
