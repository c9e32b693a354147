import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { Touchable } from '../../components/common/Touchable';
import type { DevServices } from '../createDevServices';
import { getPanelSections } from './panelSections';

const REFRESH_INTERVAL_MS = 250;

function PanelContent({ services }: { services: DevServices }): ReactElement {
  const [sections, setSections] = useState(() => getPanelSections(services));

  // The fakes are plain objects, so the panel reads them again while it is open.
  useEffect(() => {
    const timer = setInterval(() => setSections(getPanelSections(services)), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services]);

  return (
    <ScrollView contentContainerStyle={styles.content} style={styles.panel}>
      {sections.map(({ title, report, actions }) => (
        <View key={title} style={styles.section}>
          <Text style={styles.title}>{title}</Text>
          {report !== undefined && <Text style={styles.text}>{report}</Text>}
          <View style={styles.actions}>
            {actions.map(({ label, isSelected, run }) => (
              <Touchable
                accessibilityRole="button"
                key={label}
                onPress={run}
                style={[styles.action, isSelected && styles.selectedAction]}
              >
                <Text style={styles.text}>{label}</Text>
              </Touchable>
            ))}
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

/** Controls the fakes. Closed, it is a thin handle inside the app's left margin. */
export function DevPanel({ services }: { services: DevServices }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      {isOpen && <PanelContent services={services} />}
      <Touchable
        accessibilityLabel={isOpen ? 'Close dev panel' : 'Open dev panel'}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <Text style={styles.text}>{isOpen ? '‹' : '›'}</Text>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    alignItems: 'center',
    backgroundColor: '#111C2EAA',
    borderBottomRightRadius: 8,
    borderTopRightRadius: 8,
    height: 56,
    justifyContent: 'center',
    position: 'absolute',
    top: '30%',
    width: 16,
  },
  panel: {
    backgroundColor: '#111C2EF2',
    borderRadius: 12,
    height: '55%',
    left: 20,
    position: 'absolute',
    right: 8,
    top: '12%',
  },
  content: { gap: 14, padding: 12 },
  section: { gap: 6 },
  title: { color: '#FFC266', fontSize: 14, fontWeight: 'bold' },
  text: { color: '#FFFFFF', fontSize: 12 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  action: { backgroundColor: '#2A3B58', borderRadius: 6, padding: 8 },
  selectedAction: { backgroundColor: '#94590A' },
});
