import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { NoticeScreen } from './notice-screen';

export function NotFoundScreen(): ReactNode {
  return <NoticeScreen notice="notFound" onAction={() => router.replace('/')} />;
}
