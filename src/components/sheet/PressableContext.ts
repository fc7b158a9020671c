import { createContext, type ComponentType } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Lets a sheet swap in the Pressable that works inside its gestures. */
export const PressableContext = createContext<ComponentType<PressableProps>>(Pressable);
