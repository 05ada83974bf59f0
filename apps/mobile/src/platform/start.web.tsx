import '@expo/metro-runtime';
import './shared-chunk';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import { FetchedScreen } from '@/components/shell/FetchedScreen';
import { MEMBER_KEY } from '@/constants/sign-in';

import * as rootLayout from '../../app/_layout';
import * as signInRedirect from '../../app/(auth)/auth';
import * as welcome from '../../app/(auth)/welcome';
import * as memberLayout from '../../app/(member)/_layout';
import * as tabsLayout from '../../app/(member)/(tabs)/_layout';

type Route = { default: ComponentType };

const HOME = './(member)/(tabs)/index.tsx';
const routeFiles = require.context('../../app', true, /\.tsx$/, 'lazy');

const fetched: Record<string, Route> = {};
const fetchRoute = async (file: string): Promise<Route> =>
  (fetched[file] = await routeFiles<Promise<Route>>(file));

/** A returning member gets Home in the first paint. If it cannot be fetched, the screen tries again and says so. */
async function prepareHome(): Promise<void> {
  if (window.location.pathname === '/' && localStorage.getItem(MEMBER_KEY)) await fetchRoute(HOME);
}

// Started here, Home's code arrives while the layouts below are being loaded.
const prepared = Promise.allSettled([prepareHome()]);

/**
 * The routes of the first download; whatever they import comes too, so keep them light. The router's own
 * `asyncRoutes` would suspend on every layout as well, and React holds each suspended level back for 300 ms.
 */
const ready: Record<string, Route> = {
  './_layout.tsx': rootLayout,
  './(auth)/auth.tsx': signInRedirect,
  './(auth)/welcome.tsx': welcome,
  './(member)/_layout.tsx': memberLayout,
  './(member)/(tabs)/_layout.tsx': tabsLayout,
};

/** A screen that has been fetched before is drawn at once. */
function onDemand(file: string): Route {
  const load = (): Promise<Route> => fetchRoute(file);
  return { default: () => <FetchedScreen load={load} known={fetched[file]} /> };
}

const findRoute = (file: string): Route => (ready[file] ??= onDemand(file));
const routes = Object.assign(findRoute, routeFiles) as typeof routeFiles;

void prepared.then(() => registerRootComponent(() => <ExpoRoot context={routes} />));
