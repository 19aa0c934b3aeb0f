import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { v4 as createUuid } from 'uuid';

import { eraseDatabase } from '@/db/openDb';
import { ApiRequestError } from '@/services/api/ApiRequestError';
import { saveMedia } from '@/services/mediaFiles';
import { syncMedia } from '@/services/sync/syncMedia';
import { syncRecords } from '@/services/sync/syncRecords';
import { seededRandom } from '@/utils/seededRandom';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';

import { aPdf } from '../../server/files';
import { aCatch, aTrip } from '../../support/factories';
import { createDevice, createPhoneNumber, openMemoryDatabase } from '../support/createDevice';
import * as faults from '../support/faults';
import { findViolations } from './findViolations';
import { createWriteHistory } from './writeHistory';

const DEVICE_COUNT = 3;
const STEP_COUNT = 80;
/** Exceeds the five minutes by which an accepted stamp can be ahead, so steps have a true order. */
const STEP_INTERVAL_MS = 6 * MINUTE_MS;
const FAULT_PROBABILITY = 0.3;
const CLOCK_SKEWS_MS = [0, -400 * DAY_MS, -HOUR_MS, 2 * MINUTE_MS, HOUR_MS, 3000 * DAY_MS];
const FACTORIES = { catches: aCatch, trips: aTrip };

const pickRandom = ({ random }, items) => items[Math.floor(random() * items.length)];

async function writeRandomChange(simulation, device) {
  const { history, random, server } = simulation;
  server.advanceTime(SECOND_MS);
  const recordKeys = history.listRecordKeys();
  const recordKey =
    recordKeys.length > 0 && random() < 0.8
      ? pickRandom(simulation, recordKeys)
      : { kind: pickRandom(simulation, ['catches', 'trips']), id: device.getPhone().newId() };
  const existing = await device.findRecord(recordKey);

  const notes = existing && random() < 0.25 ? null : `write ${++simulation.writeCount}`;
  if (notes === null) {
    await device.deleteRecord(recordKey);
  } else {
    const hasNewPhoto = recordKey.kind === 'catches' && random() < 0.2;
    const photo = hasNewPhoto && { photoKey: await saveMedia(device.getPhone(), aPdf()) };
    await device.writeRecords({
      ...recordKey,
      put: FACTORIES[recordKey.kind]({ ...existing, ...photo, notes }),
    });
  }
  const { isCalibrated } = device;
  history.addWrite(recordKey, { value: notes, overwrittenValue: existing?.notes, isCalibrated });
}

/** Sends one request through a randomly chosen fault, or through none. */
async function sendWithRandomFault(simulation, device, api, request) {
  function timeOutAndDeliverLater(pendingRequest, forward) {
    simulation.delayedRequests.push(() => forward().then((response) => response.arrayBuffer()));
    return faults.delayUntilAborted(pendingRequest);
  }
  const writeDuringRequest = (_, forward) => writeRandomChange(simulation, device).then(forward);
  const fault = pickRandom(simulation, [
    faults.dropRequest,
    faults.dropResponse,
    faults.respondUnauthorized,
    faults.respondServerError,
    faults.respondBadGateway,
    timeOutAndDeliverLater,
    writeDuringRequest,
  ]);
  device.interceptor = simulation.random() < FAULT_PROBABILITY ? fault : null;

  const timeoutMs = device.interceptor === timeOutAndDeliverLater ? 1 : request.timeoutMs;
  const reply = await api.request({ ...request, timeoutMs });
  if ('cursor' in reply) device.isCalibrated = true;
  return reply;
}

async function syncWithFaults(simulation, device) {
  if (!device.getPhone().api) return device.signIn(simulation.address);
  const phone = device.getPhone();
  const api = { request: (request) => sendWithRandomFault(simulation, device, phone.api, request) };
  try {
    await syncRecords({ ...phone, api });
    await syncMedia({ ...phone, api });
  } catch (error) {
    if (!(error instanceof ApiRequestError)) throw error;
  }
}

function changeClock(simulation, device) {
  device.clockSkewMs = pickRandom(simulation, CLOCK_SKEWS_MS);
  device.isCalibrated = false;
}

const deliverDelayedRequest = ({ delayedRequests }) => delayedRequests.shift()?.();
const restartServer = ({ server }) => server.restart();

const WEIGHTED_STEPS = [
  [writeRandomChange, 40],
  [syncWithFaults, 52],
  [deliverDelayedRequest, 4],
  [changeClock, 3],
  [restartServer, 1],
].flatMap(([step, weight]) => Array(weight).fill(step));

/** Runs three devices of one account through random writes and faults. Returns the violations. */
export async function runSimulation(server, seed) {
  const random = seededRandom(seed);
  const address = createPhoneNumber();
  const history = createWriteHistory();
  const simulation = { server, random, address, history, delayedRequests: [], writeCount: 0 };
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'evenrise-soak-'));
  const addDevice = (index) =>
    createDevice(server, path.join(rootDirectory, String(index)), {
      newId: () => createUuid({ random: Uint8Array.from({ length: 16 }, () => random() * 256) }),
      // The library never closes a connection, so every run reuses the same four.
      openDatabase: (spec) => openMemoryDatabase(spec, `soak-${index}`),
    });
  const devices = Array.from({ length: DEVICE_COUNT }, (_, index) => addDevice(index));

  try {
    for (const device of devices) changeClock(simulation, device);
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
      server.advanceTime(STEP_INTERVAL_MS);
      const runStep = pickRandom(simulation, WEIGHTED_STEPS);
      await runStep(simulation, pickRandom(simulation, devices));
    }

    // A new installation shows what the server holds. Two rounds without faults reach every device.
    server.advanceTime(STEP_INTERVAL_MS);
    devices.push(addDevice(DEVICE_COUNT));
    for (const device of [...devices, ...devices]) {
      device.interceptor = null;
      if (!device.getPhone().api) await device.signIn(address);
      await device.runSync();
    }
    return await findViolations(devices, history);
  } finally {
    for (const device of devices) await eraseDatabase(device.getPhone().db);
    await rm(rootDirectory, { recursive: true });
  }
}
