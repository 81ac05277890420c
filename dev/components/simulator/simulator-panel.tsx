import type { ReactNode } from 'react';

import { ConditionControl } from './condition-control';
import {
  type Condition,
  DEVICE_CONDITIONS,
  FAULT_CONDITIONS,
  PERMISSION_CONDITIONS,
  PHONE_CONDITIONS,
  READINESS_CONDITIONS,
} from './conditions';
import { DataControls, ProcessControls, TimeControls } from './lifecycle-controls';
import { SentSmsList, SoundStatus } from './phone-output';
import { SmsForm } from './sms-form';
import { SwitchControl } from './switch-control';
import { isLargeFontOn, setLargeFontOn } from '../../browser/large-font';

interface CardProps {
  title: string;
  conditions?: Condition[];
  children?: ReactNode;
}

function Card({ title, conditions = [], children }: CardProps) {
  return (
    <section className="card" aria-label={title}>
      <h2>{title}</h2>
      {conditions.map((condition) => (
        <ConditionControl key={condition.label} condition={condition} />
      ))}
      {children}
    </section>
  );
}

export function SimulatorPanel({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  return (
    <aside className="simulator" aria-label="Phone simulator" data-open={isOpen}>
      <header>
        <h1>Phone simulator</h1>
        <button className="button close-button" onClick={onClose}>
          Close
        </button>
        <SoundStatus />
      </header>
      <div className="cards">
        <Card title="Incoming text">
          <SmsForm onDelivered={onClose} />
        </Card>
        <Card title="Sent by the app">
          <SentSmsList />
        </Card>
        <Card title="Phone" conditions={PHONE_CONDITIONS}>
          <ProcessControls />
        </Card>
        <Card title="Data">
          <DataControls />
        </Card>
        <Card title="Time">
          <TimeControls />
        </Card>
        <Card title="Permissions" conditions={PERMISSION_CONDITIONS} />
        <Card title="Faults" conditions={FAULT_CONDITIONS} />
        <Card title="System settings" conditions={READINESS_CONDITIONS} />
        <Card title="Device" conditions={DEVICE_CONDITIONS}>
          <SwitchControl label="200% font size" isOn={isLargeFontOn()} onChange={setLargeFontOn} />
        </Card>
      </div>
    </aside>
  );
}
