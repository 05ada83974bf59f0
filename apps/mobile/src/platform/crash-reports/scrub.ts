import type { ErrorEvent, Exception } from '@sentry/react-native';

const CALL_TAGS = ['route', 'status', 'requestId'];

/** A path with its record ids replaced, as in `/requests/:id/respond`. */
export function routeTemplate(path: string): string {
  return path.replace(/[^/]+/g, (part) => (/^[a-z][a-z-]*$/.test(part) ? part : ':id'));
}

/** An error's message can quote anything that was on the screen, so only its type and stack are kept. */
function scrubException({ type, mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames?.map(({ filename, function: name, lineno, colno, in_app }) => ({
    filename: filename?.split(/[?#]/)[0],
    function: name,
    lineno,
    colno,
    in_app,
  }));
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames && { frames },
  };
}

/** Builds the event anew from the parts that are known to be impersonal. */
export function scrub(event: ErrorEvent): ErrorEvent {
  const {
    type,
    event_id,
    timestamp,
    level,
    platform,
    release,
    environment,
    sdk,
    exception,
    tags = {},
  } = event;
  const common = { type, event_id, timestamp, level, platform, release, environment, sdk };
  if (!tags.route) return { ...common, exception: { values: exception?.values?.map(scrubException) } };
  const message = `${String(tags.route)} failed with ${String(tags.status)}`;
  return {
    ...common,
    message,
    fingerprint: [message],
    tags: Object.fromEntries(CALL_TAGS.map((name) => [name, tags[name]])),
  };
}
