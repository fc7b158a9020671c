import { act, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { Sheet } from '../../../src/components/sheet/Sheet';
import { SheetHost } from '../../../src/components/sheet/SheetHost';
import { Text } from '../../../src/components/Text';
import { device } from '../../support/native';

function Explanation() {
  const [open, setOpen] = useState(true);
  return (
    <SheetHost>
      {open && (
        <Sheet title="Why" onClose={() => setOpen(false)}>
          <Text>The ending changes.</Text>
        </Sheet>
      )}
    </SheetHost>
  );
}

test('the back button closes a sheet, and then belongs to the system again', async () => {
  device.system.become('android');
  render(<Explanation />);
  await screen.findByText('The ending changes.');

  await act(async () => expect(device.system.pressBack()).toBe(true));

  await waitFor(() => expect(screen.queryByText('The ending changes.')).not.toBeOnTheScreen());
  expect(device.system.pressBack()).toBe(false);
});
