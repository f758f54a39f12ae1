import { findPropertyByLabel, findRow } from '@keyturn/domain';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectProperties } from '../../store/slices/workspaceSelectors';

/** Beside labelled rows, unlabelled ones may belong to a property that the workspace lacks. */
function suggestProperty(properties, label, labelCount) {
  if (label !== null) return findPropertyByLabel(properties, label);
  return properties.length === 1 && labelCount === 1 ? properties[0] : undefined;
}

/**
 * Matches each distinct `row.property` to a property, by the user's choice or else by name. The
 * label `null` stands for the rows that name no property.
 */
export function usePropertyMatches(rows) {
  const properties = useSelector(selectProperties);
  const [chosenIdsByLabel, setChosenIdsByLabel] = useState(new Map());

  const propertiesByLabel = useMemo(() => {
    const labels = [...new Set(rows.map((row) => row.property))];
    const findProperty = (label) =>
      chosenIdsByLabel.has(label)
        ? findRow(properties, chosenIdsByLabel.get(label))
        : suggestProperty(properties, label, labels.length);
    return new Map(labels.map((label) => [label, findProperty(label)]));
  }, [rows, properties, chosenIdsByLabel]);

  function chooseProperty(label, propertyId) {
    setChosenIdsByLabel(new Map(chosenIdsByLabel).set(label, propertyId));
  }

  return { propertiesByLabel, chooseProperty };
}
