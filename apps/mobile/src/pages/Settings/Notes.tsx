import { Section } from '../../components/Section';
import { Text } from '../../components/Text';

interface Props {
  title: string;
  lead: string;
  notes: readonly string[];
}

export function Notes({ title, lead, notes }: Props) {
  return (
    <Section title={title}>
      <Text variant="strong">{lead}</Text>
      {notes.map((note) => (
        <Text key={note} variant="small">
          {note}
        </Text>
      ))}
    </Section>
  );
}
