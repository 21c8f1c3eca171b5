import CloudOff from 'lucide-react-native/icons/cloud-off';
import GlassWater from 'lucide-react-native/icons/glass-water';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import Satellite from 'lucide-react-native/icons/satellite';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { ListRow } from '@/core/components/list-row';
import { SectionHeader } from '@/core/components/section-header';
import { useTranslation } from '@/core/i18n/translation-context';

import { RowGroup } from '../../row-group';
import { ScrollingScreen } from '../../scrolling-screen';
import { Credits } from './_credits';
import { IdentityCard } from './_identity-card';

export function AboutScreen(): ReactNode {
  const { about } = useTranslation().text.settings;
  const { safety, privacy } = about;

  return (
    <ScrollingScreen title={about.title}>
      <IdentityCard />
      <SectionHeader title={safety.title} />
      <RowGroup>
        <ListRow icon={GlassWater} {...safety.pace} />
        <ListRow icon={Smartphone} {...safety.phone} />
        <ListRow icon={Route} {...safety.route} />
        <ListRow icon={Satellite} {...safety.gps} />
      </RowGroup>
      <SectionHeader title={privacy.title} />
      <RowGroup>
        <ListRow icon={ShieldCheck} {...privacy.storage} />
        <ListRow icon={CloudOff} {...privacy.cloud} />
        <ListRow icon={MapIcon} {...privacy.map} />
      </RowGroup>
      <SectionHeader title={about.creditsTitle} />
      <Credits />
    </ScrollingScreen>
  );
}
