import { expect, test } from '../e2e/support/fixtures';
import { listDefects } from './support/listDefects';
import { simulateFontScale } from './support/simulateFontScale';

async function listDefectsInHtml(angler, body) {
  await angler.page.setContent(`<!doctype html><html lang="en"><title>Fixture</title>${body}`);
  return listDefects(angler);
}

const DEFECTIVE_PAGES = {
  'a console error': ['<script>console.error("failed")</script>', 'console error: failed'],
  'an uncaught exception': ['<script>throw new Error("thrown")</script>', 'console error: thrown'],
  'a button without a name': ['<button></button>', 'axe violation: button-name'],
  'low contrast': ['<p style="color:#bbb">Pike</p>', 'axe violation: color-contrast'],
  'a word that wraps between letters': [
    '<p style="width:60px;overflow-wrap:break-word">Die Regenbogenforelle</p>',
    'broken word: Regenbogenforelle',
  ],
  'an ellipsis': [
    '<p style="width:60px;overflow:hidden;white-space:nowrap;text-overflow:ellipsis">Rainbow trout</p>',
    'clipped text: Rainbow trout',
  ],
  'a line below a fixed height': [
    '<div style="width:70px;height:20px;overflow:hidden"><div>Rainbow trout</div></div>',
    'clipped text: Rainbow trout',
  ],
  'a chart label outside its SVG': [
    '<svg width="50" height="20"><text x="40" y="15">24:00</text></svg>',
    'clipped text: 24:00',
  ],
  'a placeholder wider than its field': [
    '<input aria-label="Search" style="width:40px" placeholder="Search the guide">',
    'clipped placeholder: Search the guide',
  ],
  'a page wider than the phone': [
    '<div style="width:500px;height:10px"></div>',
    'horizontal overflow',
  ],
  'a row that only a browser fits to its content': [
    '<div style="display:flex"><div style="display:flex"><p style="flex:1">Pike</p></div><p>54 cm</p></div>',
    'row stretched on a phone: Pike',
  ],
  'a row wider than its list': [
    '<div style="overflow:hidden auto"><div style="width:500px;height:10px"></div></div>',
    'horizontal overflow',
  ],
};

for (const [defect, [body, expectedMessage]] of Object.entries(DEFECTIVE_PAGES)) {
  test(`reports ${defect}`, async ({ angler }) => {
    expect(await listDefectsInHtml(angler, body)).toContainEqual(
      expect.stringContaining(expectedMessage),
    );
  });
}

test('accepts text that wraps at spaces and hyphens', async ({ angler }) => {
  const body = '<p style="width:70px;overflow:hidden">Paddle-tail shad on a jig head</p>';

  expect(await listDefectsInHtml(angler, body)).toEqual([]);
});

test('accepts a strip that is meant to scroll horizontally', async ({ angler }) => {
  const body =
    '<p tabindex="0" style="width:60px;overflow:auto hidden;white-space:nowrap">Rainbow trout</p>';

  expect(await listDefectsInHtml(angler, body)).toEqual([]);
});

test.describe('a simulated font scale of 2', () => {
  test.beforeEach(async ({ angler, page }) => {
    await simulateFontScale(page, 2);
    await angler.open('/guide');
  });

  test('doubles font size and line height', async ({ angler }) => {
    await expect(angler.text('Lures', { exact: true })).toHaveCSS('font-size', '26px');
    await expect(angler.text('Lures', { exact: true })).toHaveCSS('line-height', '36px');
  });

  test('respects maxFontSizeMultiplier', async ({ angler }) => {
    await expect(angler.text('Spots', { exact: true })).toHaveCSS('font-size', '15px');
  });

  test('reaches layouts that read fontScale', async ({ angler }) => {
    const card = await angler.role('button', /^Pike/).boundingBox();

    expect(card.width).toBeGreaterThan(300);
  });
});
