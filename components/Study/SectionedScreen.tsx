import type { ComponentType, ReactElement } from 'react';

import SegmentedControl, { type Option } from '@/components/ui/SegmentedControl';
import { useDraft } from '@/hooks/useDraft';

export interface SectionProps {
  title: string;
  /** The control that switches between the sections. */
  sectionControl: ReactElement;
}

interface SectionedScreenProps {
  title: string;
  /** The draft in which the selected section is remembered. */
  draftKey: string;
  sections: (Option<string> & { Section: ComponentType<SectionProps> })[];
}

const INITIAL_DRAFT: { section: string | null } = { section: null };

/** Shows one of `sections`. Each renders its own `Screen`, because their footers differ. */
export default function SectionedScreen({ title, draftKey, sections }: SectionedScreenProps) {
  const { draft, updateDraft } = useDraft(draftKey, INITIAL_DRAFT);
  const { value, Section } =
    sections.find((option) => option.value === draft.section) ?? sections[0];
  return (
    <Section
      title={title}
      sectionControl={
        <SegmentedControl
          label={title}
          options={sections}
          value={value}
          onChange={(section) => updateDraft({ section })}
        />
      }
    />
  );
}
