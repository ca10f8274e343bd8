import * as v from 'valibot';

const text = v.pipe(v.string(), v.nonEmpty());
const address = v.pipe(v.string(), v.regex(/^https?:\/\/\S+$/));
const port = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(65_535));

const provider = v.object({
  clientId: text,
  authorizationUrl: address,
  /** Where a code is exchanged, with PKCE. Without it, the ID token comes with the redirect. */
  tokenUrl: v.optional(address),
  /** The link back into the app, for a provider that will not take the usual `sign-in` one. */
  redirectUrl: v.optional(text),
  /** The `signInReturn` function, for a provider that only posts its answer to a server. */
  relayUrl: v.optional(address),
});

const settingsSchema = v.object({
  firebase: v.object({ apiKey: text, projectId: text }),
  emulators: v.optional(
    v.object({ host: text, authPort: port, firestorePort: port, functionsPort: port }),
  ),
  /** The web app's address. Shared links start with it. */
  webUrl: v.pipe(
    address,
    v.transform((url) => url.replace(/\/+$/, '')),
  ),
  termsUrl: address,
  privacyUrl: address,
  contactEmail: v.pipe(v.string(), v.email()),
  /** Sign-in shows a button for each provider that is set. */
  providers: v.object({ google: v.optional(provider), apple: v.optional(provider) }),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type ProviderName = keyof Settings['providers'];
export type ProviderSettings = v.InferOutput<typeof provider>;

/** Stops the app at its start, naming every setting that is missing or malformed. */
export function checkSettings(given: unknown): Settings {
  const checked = v.safeParse(settingsSchema, given);
  if (checked.success) return checked.output;
  const names = new Set(checked.issues.map((issue) => v.getDotPath(issue)));
  throw new Error(`Missing or malformed settings: ${[...names].join(', ')}. See app/.env.example.`);
}
