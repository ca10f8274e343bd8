import * as v from 'valibot';

const url = (form: RegExp) => v.pipe(v.string(), v.trim(), v.url(), v.regex(form));

const settingsSchema = v.object({
  WEB_URL: v.pipe(
    url(/^https?:\/\/[^?#]+$/),
    v.transform((address) => address.replace(/\/+$/, '')),
  ),
  // A web scheme here would make every site count as one of the app's own links.
  APP_SCHEME: v.optional(v.pipe(v.string(), v.regex(/^(?!https?$)[a-z][a-z\d+.-]*$/)), 'danchu'),
  MAIL_FROM: v.pipe(v.string(), v.email()),
  SMTP_URL: url(/^smtps?:\/\/./),
});

/** Names every setting that is missing or malformed, but never its value, which may be a secret. */
export function readSettings(environment: Record<string, string | undefined>) {
  const checked = v.safeParse(settingsSchema, environment);
  if (checked.success) return checked.output;
  const names = [...new Set(checked.issues.map((issue) => v.getDotPath(issue)))].join(', ');
  throw new Error(`Missing or malformed settings: ${names}. See functions/.env.example.`);
}
