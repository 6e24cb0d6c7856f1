import { screen } from '@testing-library/react-native';

import { SITE_POSITIONS, SITE_TARGET_SIZE } from '@/screens/doses/components/sitePositions';
import { getSiteRotation } from '@/services/site.service';

import { navigateTo, press, renderApp, typeText } from '../support/renderApp';

async function renderRotation() {
  const { context } = await renderApp();
  await navigateTo('SiteRotation');
  const listRotationNames = () =>
    getSiteRotation(context).sites.flatMap(({ name, isInRotation }) => (isInRotation ? name : []));
  return { listRotationNames };
}

it('adds a site on the back of the map to the rotation', async () => {
  const { listRotationNames } = await renderRotation();
  await press('Show the back');
  await press('Left glute. Not used yet', 'checkbox');
  expect(listRotationNames()).toContain('Left glute');
  expect(screen.getByText('7 sites in rotation')).toBeTruthy();
});

it("adds the user's own site, and restores it with Undo after removal", async () => {
  const { listRotationNames } = await renderRotation();
  await press(/Add a site/);
  await typeText('Name', 'Left calf');
  await press('Add site');
  await press('Remove Left calf');
  expect(listRotationNames()).not.toContain('Left calf');
  await press('Undo');
  expect(listRotationNames()).toContain('Left calf');
});

it('has no overlapping targets on the map', () => {
  const positions = Object.values(SITE_POSITIONS);
  const distances = positions.flatMap((first, index) =>
    positions
      .slice(index + 1)
      .filter(({ view }) => view === first.view)
      .map(({ x, y }) => Math.max(Math.abs(x - first.x), Math.abs(y - first.y))),
  );
  expect(Math.min(...distances)).toBeGreaterThanOrEqual(SITE_TARGET_SIZE);
});
