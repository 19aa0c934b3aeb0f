import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, it } from 'node:test';
import { createContext, runInContext } from 'node:vm';

import { createIosWidgetProps, createLiveActivityProps } from '@/native/widgets/iosProps';
import type { BiteSummary, WidgetEntry } from '@/types/widget';

import { runExpo } from './runExpo';

const TEMPLATE_LITERAL = '`[^`]+`';

const SUMMARY: BiteSummary = {
  score: 62,
  band: 'good',
  bandLabel: 'Good',
  hasWindow: true,
  windowLabel: 'Next bite window',
  windowText: '16:45–19:00',
  statusText: 'Updated 13:52',
  isStale: false,
};
const FORECAST: WidgetEntry['content'] = {
  ...SUMMARY,
  kind: 'forecast',
  spotName: 'Reed Bay',
  speciesName: 'Pike',
  chartScores: [40, 70],
  chartWindowMask: [false, true],
  axisLabels: ['Now'],
};
const SESSION = {
  title: 'Reed Bay',
  startedAt: 1000,
  startText: 'Since 12:00',
  summary: SUMMARY,
  staleAt: 2000,
  updatedText: 'As of 14:00',
  body: '',
  channelName: '',
};

/** Bundles the widget extension's JavaScript runtime, as the Xcode build of expo-widgets does. */
async function bundleWidgetRuntime(outputPath: string): Promise<string> {
  const packageDirectory = path.dirname(require.resolve('expo-widgets/package.json'));
  await runExpo(
    [
      ...['export:embed', '--platform', 'ios', '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', path.join(packageDirectory, 'bundle/index.ts')],
      ...['--skip-server', '--bundle-output', outputPath],
    ],
    { env: { EXPO_OVERRIDE_METRO_CONFIG: path.join(packageDirectory, 'metro.config.js') } },
  );
  return readFileSync(outputPath, 'utf8');
}

/** A layout that uses anything outside its own function compiles, and fails only when it runs. */
export function checkIosLayouts(getAppBundlePath: () => string): void {
  describe('iOS layouts in the widget runtime', () => {
    const runtime = createContext();
    let appBundle: string;
    before(async () => {
      appBundle = readFileSync(getAppBundlePath(), 'utf8');
      runInContext(await bundleWidgetRuntime(`${getAppBundlePath()}.widgets.js`), runtime);
    });

    /** Returns the view tree as JSON. */
    function renderLayout(name: string, props: object, environment: object): string {
      const [, stringLiteral] =
        new RegExp(`var ${name} = (${TEMPLATE_LITERAL})`).exec(appBundle) ?? [];
      assert.ok(stringLiteral, `The bundle has no layout named ${name}.`);
      runtime.__expoWidgetLayout = runInContext(
        `(${runInContext(stringLiteral, runtime)})`,
        runtime,
      );
      return JSON.stringify(runtime.__expoWidgetRender(props, environment));
    }

    function renderWidget(content: WidgetEntry['content'], widgetFamily: string): string {
      const props = createIosWidgetProps({ content, spokenSummary: '' });
      return renderLayout('IosWidgetLayout', props, { widgetFamily });
    }

    const renderActivity = (summary: BiteSummary | null, isStale: boolean) =>
      renderLayout('LiveActivityLayout', createLiveActivityProps({ ...SESSION, summary }), {
        isStale,
      });

    for (const family of ['systemSmall', 'systemMedium']) {
      it(`renders the ${family} widget`, () => {
        assert.match(renderWidget(FORECAST, family), /"text":"16:45–19:00"/);
      });
    }

    it('renders a widget message', () => {
      const message = { kind: 'message', title: 'No spot yet', message: 'Add one.' } as const;
      assert.match(renderWidget(message, 'systemSmall'), /"text":"No spot yet"/);
    });

    it("renders WidgetKit's placeholder, which has no props", () => {
      assert.match(renderLayout('IosWidgetLayout', {}, {}), /"type":"SpacerView"/);
    });

    it('renders the Live Activity', () => {
      assert.match(renderActivity(SUMMARY, false), /"text":"16:45–19:00"/);
    });

    it('renders the update time in a stale Live Activity', () => {
      assert.match(renderActivity(SUMMARY, true), /"text":"As of 14:00"/);
    });

    it('renders the timer in a Live Activity without a score', () => {
      assert.match(renderActivity(null, false), /"dateStyle":"timer"/);
    });
  });
}
