import { within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Svg from 'react-native-svg';
import NativeSvgViewModule from 'react-native-svg/lib/commonjs/fabric/NativeSvgViewModule';

import { lastImage, SIGNATURE_PNG } from '../mocks/images';
import { currentReport, setUpPhone } from '../stores/phone';
import { draw, resizePad, strokes } from './pen';
import { byId, openStoredReport, tap, type } from './user';

beforeEach(async () => {
  jest.useFakeTimers();
  await setUpPhone();
  await openStoredReport();
  await tap('sign');
});

describe.each(['ios', 'android'])('on %s', (system) => {
  test.each([
    [288, 120],
    [343.4, 151.7],
    [648, 690],
  ])(
    'ink in each corner of a pad of %d × %d lies under the finger and reaches the image',
    async (width, height) => {
      resizePad(width, height);
      await type('signer-name', 'R. Keller');
      const corners = [8, width - 8].flatMap((x) => [8, height - 8].map((y) => [x, y]));
      for (const corner of corners) await draw(corner, [width / 2, height / 2]);

      const svg = within(byId('signature-pad')).UNSAFE_getByType(Svg).props;
      const [, , viewWidth, viewHeight] = svg.viewBox.split(' ').map(Number);
      const inked = strokes().map((path) =>
        path
          .match(/^M([\d.]+) ([\d.]+)/)
          .slice(1)
          .map(Number),
      );
      /** Where a view box puts the ink in a frame: as large as fits, and centred. */
      const placedIn = (frame) => {
        const scale = Math.min(frame.width / viewWidth, frame.height / viewHeight);
        return inked.map(([x, y]) => [
          frame.width / 2 + (x - viewWidth / 2) * scale,
          frame.height / 2 + (y - viewHeight / 2) * scale,
        ]);
      };
      expect(placedIn(svg)).toEqual(corners.map((corner) => corner.map((value) => expect.closeTo(value, 0))));

      // iOS draws the view as it is, at 3 pixels a point, onto a canvas of the size asked for. Android scales it.
      let pixels;
      NativeSvgViewModule.toDataURL = (_view, size, done) => {
        const dense = (frame) => ({
          width: Math.trunc(frame.width) * 3,
          height: Math.trunc(frame.height) * 3,
        });
        lastImage.source = system === 'ios' ? dense(size) : size;
        pixels = placedIn(system === 'ios' ? dense(svg) : size);
        done(SIGNATURE_PNG);
      };
      const platform = jest.replaceProperty(Platform, 'OS', system);
      await tap('signature-confirm');
      platform.restore();
      expect(currentReport().status).toBe('signed');
      const { crop } = lastImage;
      const margins = pixels.map(([x, y]) =>
        Math.min(
          x - crop.originX,
          crop.originX + crop.width - x,
          y - crop.originY,
          crop.originY + crop.height - y,
        ),
      );
      expect(Math.min(...margins)).toBeGreaterThan(2);
    },
  );
});
