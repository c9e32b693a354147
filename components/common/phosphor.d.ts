import 'react-native-svg';

// Icons are imported one by one from phosphor-react-native's source, which passes this prop to Svg.
declare module 'react-native-svg' {
  interface SvgProps {
    className?: string;
  }
}
