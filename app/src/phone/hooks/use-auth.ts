import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Auth, AuthState } from '../store/auth.ts';

export const AuthContext = createContext<Auth | null>(null);

export function useAuth(): Auth {
  const auth = use(AuthContext);
  if (auth === null) throw new Error('useAuth needs a PhoneApp above it.');
  return auth;
}

export function useAuthState(): AuthState {
  return useStore(useAuth().state);
}
