import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '@/components/ui/LinkRow';
import { ListCard } from '@/components/ui/ListCard';
import { Section } from '@/components/ui/Section';
import type { Link } from '@/lib/park/types';

function getSiteName(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

export function PoiLinkList({ links }: { links: Link[] }): ReactElement {
  const { t } = useTranslation('pois');
  return (
    <Section title={t('links')}>
      <ListCard>
        {links.map((link) => (
          <LinkRow key={link.url} link={link} subtitle={getSiteName(link.url)} />
        ))}
      </ListCard>
    </Section>
  );
}
