import { expect, it } from 'vitest';

import { createProjection, WHOLE_PHOTO } from '@/domain/photo/viewport';

const projectViewport = (viewport) =>
  createProjection(viewport, { width: 2000, height: 1000 }, { width: 400, height: 400 });

it('fits and centres the whole photo at first', () => {
  expect(projectViewport(WHOLE_PHOTO).mapToView({ x: 2000, y: 1000 })).toEqual({ x: 400, y: 300 });
});

it('keeps the pixel under a pinch in place', () => {
  const focus = { x: 100, y: 220 };
  const before = projectViewport(WHOLE_PHOTO);

  const after = projectViewport(before.zoomBy(4, focus));

  expect(after.mapToPhoto(focus)).toEqual(before.mapToPhoto(focus));
});

it('stops a pan at the edge of the photo', () => {
  const zoomed = projectViewport({ zoom: 4, center: { x: 1000, y: 500 } });

  const panned = projectViewport(zoomed.panBy({ x: 9000, y: 9000 }));

  expect(panned.mapToView({ x: 0, y: 0 })).toEqual({ x: 0, y: 0 });
});
