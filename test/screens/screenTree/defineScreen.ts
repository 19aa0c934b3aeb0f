/**
 * A screen in the tree has these fields:
 * - `name`: the file name of its screenshots.
 * - `open(driver)`: the taps that lead to it from its parent.
 * - `route`: the route in `app/` that `open` must reach. A sheet or segment has none.
 * - `dataSet`: limits it to variants with that data set.
 * - `close(driver)`: the taps that leave it, where Close and Back are not enough.
 * - `children`: the screens that it leads to.
 */

/** Defines a route that the button labelled `t(key)` opens. */
export function defineRoute(name, route, key, fields) {
  return { name, route, open: (driver) => driver.tapKey(key), ...fields };
}

/** Defines a sheet that the button labelled `t(key)` opens. */
export function defineSheet(name, key, fields) {
  return { name, open: (driver) => driver.tapKey(key), ...fields };
}

/** Defines the view of the tab or segment labelled `t(key)`. */
export function defineTab(name, key, fields) {
  return { name, open: (driver) => driver.tapTab(key), ...fields };
}
