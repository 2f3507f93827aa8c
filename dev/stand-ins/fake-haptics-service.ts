import type { HapticsService } from '@/services/haptics-service';

export class FakeHapticsService implements HapticsService {
  readonly playedEffects: ('success' | 'selection')[] = [];

  playSuccess = (): void => {
    this.playedEffects.push('success');
  };

  playSelection = (): void => {
    this.playedEffects.push('selection');
  };
}
