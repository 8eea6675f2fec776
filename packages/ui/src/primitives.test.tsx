import { fireEvent, render, screen } from '@testing-library/react-native';
import Archive from 'lucide-react-native/icons/archive';
import { createContext, use, type ReactElement } from 'react';
import { Dimensions } from 'react-native';
import { Button, ListRow, Sheet, SwipeableRow, Text, TextField, UiProvider } from './index';

function renderInProvider(element: ReactElement): void {
  render(element, { wrapper: UiProvider });
}

describe('Text', () => {
  const initialWindow = Dimensions.get('window');
  beforeEach(() => Dimensions.set({ window: initialWindow }));

  it('scales to at most 200%', () => {
    Dimensions.set({ window: { ...initialWindow, fontScale: 3 } });

    renderInProvider(<Text>Hello</Text>);

    expect(screen.getByText('Hello')).toHaveStyle({ fontSize: 32, lineHeight: 44 });
  });
});

describe('Button', () => {
  it('ignores a press while loading', () => {
    const onPress = jest.fn();
    renderInProvider(<Button label="Send" isLoading onPress={onPress} />);

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe('TextField', () => {
  it('hides secure text at first', () => {
    renderInProvider(<TextField label="Passphrase" isSecure />);

    expect(screen.getByLabelText('Passphrase')).toHaveProp('secureTextEntry', true);
  });

  it('reveals secure text on request', () => {
    renderInProvider(<TextField label="Passphrase" isSecure />);

    fireEvent.press(screen.getByRole('button', { name: 'Show text' }));

    expect(screen.getByLabelText('Passphrase')).toHaveProp('secureTextEntry', false);
  });
});

describe('SwipeableRow', () => {
  it('offers its action to screen readers on the row', () => {
    const onTrigger = jest.fn();
    renderInProvider(
      <SwipeableRow rightAction={{ label: 'Archive', icon: Archive, onTrigger }}>
        <ListRow title="Priya Raman" onPress={jest.fn()} />
      </SwipeableRow>,
    );

    fireEvent(screen.getByRole('button'), 'accessibilityAction', { nativeEvent: { actionName: 'Archive' } });

    expect(onTrigger).toHaveBeenCalledTimes(1);
  });
});

describe('Sheet', () => {
  const NameContext = createContext('default');

  function ContextName(): ReactElement {
    return <Text>{use(NameContext)}</Text>;
  }

  it('passes the contexts of its parent to its content', () => {
    renderInProvider(
      <NameContext value="provided">
        <Sheet visible onClose={jest.fn()}>
          <ContextName />
        </Sheet>
      </NameContext>,
    );

    expect(screen.getByText('provided')).toBeOnTheScreen();
  });

  it('hides its content from screen readers once closed', () => {
    renderInProvider(<Sheet visible title="Move to" onClose={jest.fn()} />);

    screen.rerender(<Sheet visible={false} title="Move to" onClose={jest.fn()} />);

    expect(screen.queryByText('Move to')).not.toBeOnTheScreen();
  });
});
