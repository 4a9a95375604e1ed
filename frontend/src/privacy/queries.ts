import type { ClubRules, FamilyData } from '@academy/contract/privacy';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { api } from '@/api/client';
import { useRecord } from '@/api/usePaged';
import { useAction } from '@/components/useAction';

export function useRules(): UseQueryResult<ClubRules> {
  return useRecord<ClubRules>('people', '/club/rules');
}

export function useFamilyData(adultId: string): UseQueryResult<FamilyData> {
  return useRecord<FamilyData>('people', `/families/${adultId}`);
}

/** Takes the version that is on screen. */
export function useAcceptRules(): UseMutationResult<ClubRules, Error, number> {
  return useAction(['people'], (version: number) => api.post<ClubRules>('/club/rules/acceptance', { version }));
}
