import { generateTrack } from '../../../dev/gps/generateTrack';
import { getElement } from '../../../dev/gps/getElement';
import { replayTrack } from '../../../dev/gps/replay';
import { createGpsFeed } from '../../../dev/standIns/gpsFeed';
import { createObjectStorage } from '../../../dev/standIns/storage';
import { createStandInDevice } from '../../../dev/standIns/device';
import { createPhone } from '../../../dev/standIns/phone';
import { mallOrigin, sampleMall } from '../../../dev/gps/sampleMall';
import { scripts } from '../../../dev/gps/scripts';
import type { Schemas } from '../../api/types';
import { getDistanceM } from '../../models/walk/activeWalk';
import { toPositions } from '../../models/walk/payload';
import { listPoints } from './chunkedRoute';
import { createWalkRecorder } from './recorder';
import { createWalkSensors } from './sensors';

const strideM = 0.75;
const course = { id: 'walk-1', mall: null, strideM };
const mallWalk = {
  ...course,
  mall: { id: sampleMall.id, boundary: toPositions(sampleMall.boundary) },
};

function generateLine(fromM: number, toM: number) {
  return generateTrack({
    waypoints: [
      { x: fromM, y: 0 },
      { x: toM, y: 0 },
    ],
  });
}

/** The clock follows the fixes, so each played fix takes a second. */
function setUp(diskContents: Record<string, string> = {}) {
  const phone = createPhone();
  const storage = createObjectStorage(diskContents);
  const saveWalk = jest.fn<Promise<void>, [Schemas['Walk']]>(async () => {});
  const recorder = createWalkRecorder({
    storage,
    sensors: createWalkSensors(createStandInDevice(phone, storage, ''), () => true),
    now: () => phone.getState().fix?.timeMs ?? 0,
    saveWalk,
  });
  async function finishWalk() {
    await recorder.finish('manual');
    return getElement(saveWalk.mock.calls, -1)[0];
  }
  return { recorder, feed: createGpsFeed(phone), storage, saveWalk, finishWalk };
}

describe('pause', () => {
  async function recordWithPause() {
    const { recorder, feed, finishWalk } = setUp();
    recorder.start(course);
    feed.walk(generateLine(0, 100));
    recorder.pause('manual');
    feed.walk(generateLine(100, 600));
    recorder.resume();
    feed.walk(generateLine(600, 700));
    return finishWalk();
  }

  it('adds no distance: 100 m, 500 m paused and 100 m are 200 m', async () => {
    // Each part starts with one second of steps before its first fix.
    expect((await recordWithPause()).distanceM).toBeCloseTo(200, -1);
  });

  it('adds no steps and no time', async () => {
    expect(await recordWithPause()).toMatchObject({ durationS: 162, steps: 276 });
  });

  it('is a gap in the route', async () => {
    expect((await recordWithPause()).gapIndexes).toHaveLength(1);
  });

  it('starts by itself after 30 minutes without movement', () => {
    const { recorder, feed } = setUp();
    recorder.start(course);
    generateTrack({ waypoints: [{ x: 0, y: 0, waitS: 1800 }] }).forEach(feed.stand);
    expect(recorder.store.getState().walk?.pauseReason).toBe('idle');
  });
});

describe('process death at 800 m', () => {
  async function relaunch() {
    const diskContents = {};
    const first = setUp(diskContents);
    first.recorder.start(course);
    first.feed.walk(generateLine(0, 800));
    await first.recorder.flush();
    const second = setUp(diskContents);
    await second.recorder.load();
    return { ...second, routeBeforeDeath: listPoints(first.recorder.store.getState().route) };
  }

  it('offers the 800 m walk, paused', async () => {
    const { walk } = (await relaunch()).recorder.store.getState();
    expect(walk?.pauseReason).toBe('interruption');
    expect(walk && getDistanceM(walk, 0)).toBeCloseTo(800, -1);
  });

  it('keeps the route', async () => {
    const { recorder, routeBeforeDeath } = await relaunch();
    expect(listPoints(recorder.store.getState().route).slice(0, -1)).toEqual(routeBeforeDeath);
  });

  it('continues from 800 m on resuming', async () => {
    const { recorder, feed, finishWalk } = await relaunch();
    recorder.resume();
    feed.walk(generateLine(1000, 1200));
    expect((await finishWalk()).distanceM).toBeCloseTo(1000, -1);
  });
});

describe('finish', () => {
  it('saves a walk without a usable fix, measured by its steps', async () => {
    const { recorder, feed, finishWalk } = setUp();
    recorder.start(course);
    feed.walk(scripts.townWithWeakSignal.slice(0, 100));
    const walk = await finishWalk();
    expect(walk).toMatchObject({ steps: 170, distanceM: 128 });
    expect(walk.path).toBeUndefined();
  });

  it('leaves no route on the disk', async () => {
    const diskContents = {};
    const { recorder, feed, finishWalk } = setUp(diskContents);
    recorder.start(course);
    feed.walk(generateLine(0, 500));
    await recorder.flush();
    await finishWalk();
    expect(diskContents).toEqual({});
  });

  it('keeps the walk when saving fails', async () => {
    const { recorder, feed, saveWalk, finishWalk } = setUp();
    recorder.start(course);
    feed.walk(generateLine(0, 100));
    saveWalk.mockRejectedValueOnce(new Error('disk full'));
    await expect(finishWalk()).rejects.toThrow('disk full');
    expect((await finishWalk()).distanceM).toBeCloseTo(100, -1);
  });
});

it('ignores a second start', () => {
  const { recorder } = setUp();
  recorder.start(course);
  recorder.start({ ...course, id: 'walk-2' });
  expect(recorder.store.getState().walk?.id).toBe('walk-1');
});

it('reports a storage error until a later change is stored', async () => {
  const { recorder, feed, storage } = setUp();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
  recorder.start(course);
  await recorder.flush();
  expect(recorder.store.getState().storageError).toEqual(new Error('disk full'));
  feed.walk(generateLine(0, 10));
  await recorder.flush();
  expect(recorder.store.getState().storageError).toBeNull();
});

it('writes no more for a late fix than for an early one', async () => {
  const storage = createObjectStorage();
  const setItem = jest.spyOn(storage, 'setItem');
  await replayTrack(generateLine(0, 2000), { strideM, storage });
  const sizes = setItem.mock.calls.map(([, value]) => value.length);
  expect(Math.max(...sizes.slice(-200))).toBeLessThan(1.2 * Math.max(...sizes.slice(0, 200)));
});

describe('mall walk', () => {
  it('measures steps × stride, whatever the fixes say', async () => {
    const { recorder, feed, finishWalk } = setUp();
    recorder.start(mallWalk);
    feed.walk(generateTrack({ waypoints: [{ x: 50, y: 50, waitS: 199 }], origin: mallOrigin }));
    expect(await finishWalk()).toMatchObject({
      kind: 'mall',
      mallId: sampleMall.id,
      steps: 340,
      distanceM: 255,
    });
  });

  it('is saved once when the resident leaves', async () => {
    const { recorder, feed, saveWalk } = setUp();
    recorder.start(mallWalk);
    feed.walk(scripts.leavingMall.slice(0, 200));
    await recorder.flush();
    expect(saveWalk).toHaveBeenCalledTimes(1);
    expect(recorder.store.getState().finished).toEqual({ walkId: 'walk-1', reason: 'leftMall' });
  });
});
