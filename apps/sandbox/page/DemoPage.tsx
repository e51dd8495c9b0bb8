import { useState } from 'react';
import type { Overview } from '../src/wire';
import { ClockCard } from './cards/ClockCard';
import { GatewayCard } from './cards/GatewayCard';
import { HomeCard } from './cards/HomeCard';
import { InboxCard } from './cards/InboxCard';
import { MeterCard } from './cards/MeterCard';
import { MeterList } from './cards/MeterList';
import { PhoneCard } from './cards/PhoneCard';
import { RateCard } from './cards/RateCard';
import { StaffCard } from './cards/StaffCard';
import { ComplaintsDesk } from './complaints/ComplaintsDesk';
import flame from './flame.svg';
import { Tag } from './parts/Tag';
import { usePolled } from './sandboxApi';
import { ThingsToTry } from './ThingsToTry';

interface SandboxCardsProps {
  overview: Overview;
  onRestartApp(): void;
}

function SandboxCards({ overview, onRestartApp }: SandboxCardsProps) {
  const { meters, messages, payments, gateway, clock } = overview;
  const [serial, setSerial] = useState<string>();
  const chosen = meters.find(meter => meter.serial === serial) ?? meters[0];
  return (
    <div className="cards">
      <div className="column">
        {chosen && (
          <MeterList meters={meters} chosen={chosen} onChoose={setSerial} />
        )}
        <InboxCard messages={messages} />
        <StaffCard />
        <ComplaintsDesk />
        <GatewayCard payments={payments} switches={gateway} />
      </div>
      <div className="column">
        {chosen && <MeterCard key={chosen.serial} meter={chosen} />}
        <PhoneCard onRestart={onRestartApp} />
        {chosen?.consumerNumber && (
          <HomeCard meter={chosen} onChoose={setSerial} />
        )}
        {chosen && <RateCard meter={chosen} />}
        <ClockCard clock={clock} />
      </div>
    </div>
  );
}

export function DemoPage() {
  const { data: overview, problem } = usePolled<Overview>('/overview');
  const [launches, setLaunches] = useState(0);
  return (
    <main className="demo">
      <header className="masthead">
        <img src={flame} alt="" width={44} height={44} />
        <div>
          <h1>
            Smart Gas Meter <Tag tone="caution">Simulated</Tag>
          </h1>
          <p className="soft">
            The real app and server. The meters, people, money and messages are
            made up.
          </p>
        </div>
      </header>
      <div className="handset">
        <iframe key={launches} title="The app" src="/app/" />
      </div>
      <div className="column sandbox">
        {problem && (
          <p className="banner" role="alert">
            {problem}
          </p>
        )}
        {overview && (
          <>
            <ThingsToTry meters={overview.meters} />
            <SandboxCards
              overview={overview}
              onRestartApp={() => setLaunches(launches + 1)}
            />
          </>
        )}
      </div>
    </main>
  );
}
