import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createTestPhone } from '../../../dev/testing/testPhone';
import { NativeViewsContext, ServicesContext } from '../../hooks/services';
import type { RouteMapProps } from '../../native/routeMap';
import type { NativeViews } from '../../native/views';
import { SvgRouteMap } from './SvgRouteMap';
import { WalkMap } from './WalkMap';

async function renderWithTileMap() {
  const { services, phone } = await createTestPhone();
  const RouteMap = jest.fn<null, [RouteMapProps]>(() => null);
  render(
    <ServicesContext value={services}>
      <I18nextProvider i18n={services.i18n}>
        <NativeViewsContext value={{ RouteMap } as Partial<NativeViews> as NativeViews}>
          <WalkMap position={[139.48, 35.7]} />
        </NativeViewsContext>
      </I18nextProvider>
    </ServicesContext>,
  );
  return { phone, loadTiles: () => act(() => RouteMap.mock.lastCall?.[0].onTilesLoaded()) };
}

const countSvgMaps = () => screen.UNSAFE_queryAllByType(SvgRouteMap).length;

test('draws the route in SVG until the tiles have loaded', async () => {
  const { loadTiles } = await renderWithTileMap();
  expect(countSvgMaps()).toBe(1);
  loadTiles();
  expect(countSvgMaps()).toBe(0);
});

test('returns to SVG when the phone goes offline', async () => {
  const { phone, loadTiles } = await renderWithTileMap();
  loadTiles();
  act(() => phone.setState({ isOnline: false }));
  expect(countSvgMaps()).toBe(1);
});
