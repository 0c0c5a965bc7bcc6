// Prepares the brush in hand while nothing is being drawn, so that its first stroke does not stall.
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { motion } from '../../../constants/theme';
import { warmUpBrush } from '../../../engine';
import { selectBrush } from '../../../store/tools/slice';
import { whenPenIsUp } from '../../../utils/penActivity';

/** A component, so that a slider's drag renders nothing else again. */
export function BrushWarmer() {
  const brush = useSelector(selectBrush);
  useEffect(() => {
    const timer = setTimeout(() => whenPenIsUp().then(() => warmUpBrush(brush)), motion.normal);
    return () => clearTimeout(timer);
  }, [brush]);
  return null;
}
