import { ListRow, RowGroup } from '../../src/components/ListRow';
import { Section } from '../../src/components/Section';
import { useAction } from '../../src/hooks/useAction';
import { useServices } from '../../src/hooks/useServices';
import { addDemoData } from '../demoData';

function togglePermission({ device: { notifications }, events }) {
  notifications.permission = notifications.permission === 'denied' ? 'granted' : 'denied';
  events.publish('active');
}

export function DeviceSection({ onClose }) {
  const services = useServices();
  const { device } = services;
  const action = useAction((task) => task(), { onSuccess: onClose });
  const hasFakeNotifications = 'permission' in device.notifications;

  const renderRow = (label, task) => <ListRow label={label} onPress={() => action.run(task)} />;

  return (
    <Section title="Device">
      <RowGroup>
        {renderRow('Add sample entries and sessions', () => addDemoData(services))}
        {renderRow('Send a test push message', () => device.push.emitMessage('A test message.'))}
        {hasFakeNotifications &&
          renderRow('Deny or allow notifications', () => togglePermission(services))}
      </RowGroup>
    </Section>
  );
}
