import type { GeoPoint } from '@community/domain/core';

/** The signed-in member behind a call or a socket. */
export interface Viewer {
  id: string;
  signInId: string;
  onboarded: boolean;
  moderator: boolean;
  country: string;
  city: string;
  cityKey: string;
  timeZone: string;
  geo: GeoPoint | null;
}

/** Finds the member whom an access token stands for. */
export type Authenticate = (accessToken: string) => Promise<Viewer | null>;
