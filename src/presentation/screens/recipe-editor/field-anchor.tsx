import { isFieldValid, type InvalidDraft, type ValidatedField } from '@domain/drafts/validate-draft';
import { SPACING } from '@presentation/theme/tokens';
import { createContext, use, useEffect, useRef, type ComponentRef, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useDraftState, useEditor } from './editor-context';

/** A new object for each Save that found an invalid field; otherwise null. */
export const InvalidDraftContext = createContext<InvalidDraft | null>(null);

/** True while `field` is invalid, once Save has refused the draft or if `isEager`. */
export function useHasFieldError(field: ValidatedField, isEager = false): boolean {
  const isChecked = use(InvalidDraftContext) !== null || isEager;
  return useDraftState(({ draft }) => isChecked && !isFieldValid(field, draft[field]));
}

/** Scrolls into view when Save finds `field` to be the first invalid one. */
export function FieldAnchor({ field, ...viewProps }: ViewProps & { field: ValidatedField }): ReactNode {
  const { scrollRef, contentRef } = useEditor();
  const invalidDraft = use(InvalidDraftContext);
  const anchorRef = useRef<ComponentRef<typeof View>>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (invalidDraft?.field !== field || contentRef.current === null) return;
    anchorRef.current?.measureLayout(contentRef.current, (_left, top) => {
      scrollRef.current?.scrollTo({ y: Math.max(0, top - SPACING.sm), animated: !isMotionReduced });
    });
  }, [invalidDraft, field, scrollRef, contentRef, isMotionReduced]);

  return <View ref={anchorRef} collapsable={false} {...viewProps} />;
}
