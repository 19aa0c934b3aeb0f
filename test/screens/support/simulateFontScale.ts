/** Runs in the page. SVG text keeps its size, as it does on a phone. */
function scaleTextStyles(fontScale) {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const scaledRule = rule.replace(
      /(font-size|line-height):([\d.]+px)/g,
      `$1:calc($2 * var(--font-scale, ${fontScale}))`,
    );
    return insertRule.call(this, scaledRule, index);
  };

  // react-native-web drops the scaling props, so they are read from the element's React fiber.
  function readScaleLimit(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return fontScale;
  }

  function applyScaleLimits() {
    for (const text of document.querySelectorAll('[dir="auto"]:not([style*="--font-scale"])')) {
      text.style.setProperty('--font-scale', Math.min(fontScale, readScaleLimit(text)));
    }
  }

  new MutationObserver(applyScaleLimits).observe(document, { childList: true, subtree: true });
}

/** Simulates the phone's text size setting, which browsers lack. Call before the page loads. */
export async function simulateFontScale(page, fontScale) {
  await page.addInitScript(scaleTextStyles, fontScale);
  // `useWindowDimensions().fontScale` is the constant 1 in react-native-web.
  await page.route('**/*.js', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace(/\bfontScale:1\b/g, `fontScale:${fontScale}`);
    await route.fulfill({ response, body });
  });
}
