import { BulletList } from '../BulletList';
import { Section } from '../Section';

/** The rules of a promotion or draw, as a list. */
export function Terms({ title, lines }: { title: string; lines: string[] }) {
  return (
    <Section title={title}>
      <BulletList lines={lines} variant="caption" />
    </Section>
  );
}
