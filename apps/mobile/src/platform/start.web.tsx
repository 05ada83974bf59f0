import '@expo/metro-runtime';
import './shared-chunk';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { type ComponentType, lazy } from 'react';

import { MEMBER_KEY } from '@/constants/sign-in';

import * as rootLayout from '../../app/_layout';
import * as signInRedirect from '../../app/(auth)/auth';
import * as welcome from '../../app/(auth)/welcome';
import * as memberLayout from '../../app/(member)/_layout';
import * as tabsLayout from '../../app/(member)/(tabs)/_layout';

type Route = { default: ComponentType };

const HOME = './(member)/(tabs)/index.tsx';
const routeFiles = require.context('../../app', true, /\.tsx$/, 'lazy');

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

const fetchRoute = (file: string): Promise<Route> => routeFiles<Promise<Route>>(file);
const findRoute = (file: string): Route => (ready[file] ??= { default: lazy(() => fetchRoute(file)) });
const routes = Object.assign(findRoute, routeFiles) as typeof routeFiles;

/** A returning member gets Home in the first paint. If it cannot be fetched, the router tries again and says so. */
async function prepareHome(): Promise<void> {
  if (window.location.pathname === '/' && localStorage.getItem(MEMBER_KEY))
    ready[HOME] = await fetchRoute(HOME);
}

void Promise.allSettled([prepareHome()]).then(() =>
  registerRootComponent(() => <ExpoRoot context={routes} />),
);
