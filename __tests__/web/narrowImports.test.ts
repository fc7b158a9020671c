import { narrowImports } from '../../web/plugins/narrowImports.mts';

const narrow = code => narrowImports().transform.handler(code).code;
const part = name => `"react-native-web/dist/exports/${name}"`;

test('imports each name from its own file, and keeps the line numbers', () => {
  const code = "import {\n  View,\n  Text as $Text,\n} from 'react-native';\nView;";
  expect(narrow(code)).toBe(
    `import View from ${part('View')};import $Text from ${part('Text')};\n\n\n\nView;`,
  );
});

test('requires only the parts that a CommonJS module uses', () => {
  const code = 'var react_native_1 = require("react-native"); react_native_1.View;';
  expect(narrow(code)).toBe(
    `var react_native_1 = { View: require(${part('View')}).default }; react_native_1.View;`,
  );
});

test.each(["import * as all from 'react-native';", "import { Svg } from 'react-native-svg';"])(
  'leaves %s alone',
  code => expect(narrow(code)).toBe(code),
);
