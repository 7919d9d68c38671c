import type {ReactElement} from 'react';
import {NightModeButton} from '../generic/NightModeButton';
import {Screen} from '../generic/Screen';
import {NestAttentionList} from '../nests/NestAttentionList';
import {HomeBanner} from './HomeBanner';
import {HomeMenu} from './HomeMenu';
import {HomeNotices} from './HomeNotices';

export function HomeScreen(): ReactElement {
  return (
    <Screen startAction={<NightModeButton />}>
      <HomeBanner />
      <HomeNotices />
      <HomeMenu />
      <NestAttentionList />
    </Screen>
  );
}
