import type { ReactNode } from 'react';
import { LegalPage } from '@/components/trust/LegalPage';

export default function PrivacyScreen(): ReactNode {
  return <LegalPage name="privacy" />;
}
