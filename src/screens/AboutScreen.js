import { useState } from 'react';
import PageScreen from '../components/PageScreen';
import AppSummaryCard from '../components/settings/about/AppSummaryCard';
import CreditList from '../components/settings/about/CreditList';
import LicenseSheet from '../components/settings/about/LicenseSheet';
import PrivacyStatement from '../components/settings/about/PrivacyStatement';

/** The version, the privacy statement and the open-source licenses. */
export default function AboutScreen() {
  const [openCredit, setOpenCredit] = useState(null);
  return (
    <PageScreen
      title="About"
      sheet={openCredit && <LicenseSheet credit={openCredit} onClose={() => setOpenCredit(null)} />}
    >
      <AppSummaryCard />
      <PrivacyStatement />
      <CreditList onSelect={setOpenCredit} />
    </PageScreen>
  );
}
