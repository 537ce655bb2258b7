import { readFileSync } from 'node:fs';
import { constants, createContext, runInContext, Script } from 'node:vm';

import { createClock } from '@sinonjs/fake-timers';

import { exportedFile } from './export';
import { expoSpec, turboSpec } from './specs';
import { strictly } from './strict';
import { createFabric } from './views';

export type Os = 'ios' | 'android';

const AS_HERMES = `
  for (const name of ['console', 'Intl', 'Iterator', 'WebAssembly']) delete globalThis[name];
  delete Array.prototype.toSorted;
  globalThis.HermesInternal = { hasPromise: () => true, enablePromiseRejectionTracker() {} };`;

const scripts: Partial<Record<Os, Script>> = {};

/** The base of Expo's modules and shared objects, after EventEmitter.cpp. */
class EventEmitter {
  __listeners: { event: string; listener: (payload: unknown) => void }[] = [];
  addListener(event, listener) {
    this.__listeners.push({ event, listener });
    return { remove: () => this.removeListener(event, listener) };
  }
  removeListener(event, listener) {
    this.__listeners = this.__listeners.filter((entry) => entry.event !== event || entry.listener !== listener);
  }
  emit(event, payload) {
    for (const entry of this.__listeners) if (entry.event === event) entry.listener(payload);
  }
}

/** React's scheduler, after RuntimeSchedulerBinding.cpp. */
function schedulerOn(clock) {
  const priorities = ['Immediate', 'UserBlocking', 'Normal', 'Low', 'Idle'];
  const finish = (task) => typeof task === 'function' && finish(task(false));
  return {
    ...Object.fromEntries(priorities.map((name, index) => [`unstable_${name}Priority`, index + 1])),
    unstable_now: () => clock.performance.now(),
    unstable_shouldYield: () => false,
    unstable_requestPaint() {},
    unstable_getCurrentPriorityLevel: () => 3,
    unstable_scheduleCallback: (_priority, task) => clock.setTimeout(finish, 0, task),
    unstable_cancelCallback: clock.clearTimeout,
  };
}

/** One run of the app: the exported bundle in a context of its own, on a fake clock, with no way out but the fakes. */
export function createProcess(os: Os, now: number, problems: string[], onView) {
  const global = createContext(constants.DONT_CONTEXTIFY);
  runInContext(AS_HERMES, global);
  const clock = createClock(now);
  const fabric = createFabric(global, (view) => clock.setTimeout(onView, 16, view));
  const callable = {};
  const [turboModules, expoModules] = [{}, {}];
  class SharedObject extends EventEmitter {}

  Object.assign(global, {
    TextEncoder,
    Date: clock.Date,
    setTimeout: (...args) => Number(clock.setTimeout(...args)),
    setInterval: (...args) => Number(clock.setInterval(...args)),
    requestAnimationFrame: (callback) => Number(clock.setTimeout(() => callback(clock.performance.now()), 16)),
    clearTimeout: clock.clearTimeout,
    clearInterval: clock.clearInterval,
    cancelAnimationFrame: clock.clearTimeout,
    nativePerformanceNow: () => clock.performance.now(),
    nativeLoggingHook: (message: string, level: number) => level >= 2 && problems.push(message),
    nativeRuntimeScheduler: schedulerOn(clock),
    nativeFabricUIManager: fabric.binding,
    nativeModuleProxy: turboModules,
    RN$Bridgeless: true,
    RN$registerCallableModule: (name, load) => (callable[name] = load),
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    expo: {
      EventEmitter,
      SharedObject,
      SharedRef: class extends SharedObject {},
      NativeModule: class extends EventEmitter {},
      modules: expoModules,
      uuidv4: () => crypto.randomUUID(),
      getViewConfig: () => ({ validAttributes: {}, directEventTypes: {} }),
    },
  });

  return {
    global,
    clock,
    fabric,
    /** Adds React Native modules and Expo modules, each held to its spec. */
    install({ turbo = {}, expo = {} }: { turbo?: object; expo?: object }) {
      for (const [name, fake] of Object.entries(turbo)) {
        turboModules[name] = strictly(name, turboSpec[os](name), fake, problems);
      }
      for (const [name, fake] of Object.entries(expo)) {
        const module = Object.assign(new EventEmitter(), { __expo_module_name__: name }, fake);
        expoModules[name] = strictly(name, expoSpec[os](name), module, problems);
      }
    },
    /** An object of one of an Expo module's classes. */
    sharedObject: (module: string, methods: object) =>
      strictly(module, expoSpec[os](module), methods, problems, { instance: true }),
    run() {
      const filename = exportedFile(os, '.js');
      (scripts[os] ??= new Script(readFileSync(filename, 'utf8'), { filename })).runInContext(global);
    },
    emit: (event: string, payload: object) => callable['RCTDeviceEventEmitter']().emit(event, payload),
    emitFrom: (module: string, event: string, payload: object) => expoModules[module].emit(event, payload),
  };
}

export type Process = ReturnType<typeof createProcess>;
