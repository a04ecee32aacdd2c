import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import {
  evaluateLine,
  MS_PER_SECOND,
  resolveLineOccupancy,
} from '@railhead/domain';
import { EntityManager } from 'typeorm';

import { Clock } from '../../core/clock/clock.ts';
import { Scheduler } from '../../core/clock/scheduler.ts';
import { LineStateEntity } from '../../core/writes/line-state.entity.ts';
import { WriteRunner } from '../../core/writes/write-runner.ts';
import { listPositions } from '../trains/train-queries.ts';
import { AlarmEvaluator } from './alarm-evaluator.ts';
import { LiveInputsReader } from './live-inputs-reader.ts';

/** Raises the alarms that no fix causes: overruns, silent tunnels and starting work sites. */
@Injectable()
export class AlarmMonitor implements OnModuleInit {
  private readonly logger = new Logger(AlarmMonitor.name);

  constructor(
    private readonly manager: EntityManager,
    private readonly clock: Clock,
    private readonly scheduler: Scheduler,
    private readonly writeRunner: WriteRunner,
    private readonly inputsReader: LiveInputsReader,
    private readonly evaluator: AlarmEvaluator
  ) {}

  onModuleInit(): void {
    this.scheduler.scheduleTask('evaluate-alarms', MS_PER_SECOND, () =>
      this.checkLines()
    );
  }

  private async checkLines(): Promise<void> {
    for (const lineState of await this.manager.find(LineStateEntity)) {
      // A failure on one line must not suspend the alarms of the others.
      await this.checkLine(lineState).catch((error: unknown) =>
        this.logger.error(
          { err: error, lineId: lineState.lineId },
          'Alarm evaluation failed'
        )
      );
    }
  }

  private async checkLine(lineState: LineStateEntity): Promise<void> {
    if (!(await this.needsEvaluation(lineState))) return;
    await this.writeRunner.runLineWrite(
      { actor: null },
      lineState.lineId,
      (transaction) => this.evaluator.reevaluateLine(transaction)
    );
  }

  /** Decides without the line lock, so that an unchanged line never delays its fixes. */
  private async needsEvaluation(lineState: LineStateEntity): Promise<boolean> {
    const inputs = this.inputsReader.findCachedInputs(lineState);
    if (!inputs) return true;
    const positions =
      inputs.trains.length > 0
        ? await listPositions(this.manager, lineState.lineId)
        : [];
    const line = resolveLineOccupancy(
      { ...inputs, positions },
      this.clock.getNowMs()
    );
    return evaluateLine(line, inputs.activeAlarms).length > 0;
  }
}
