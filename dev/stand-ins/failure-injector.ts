/** Counts file and database operations in one sequence, and fails the chosen ones. */
export class FailureInjector {
  /** The operations attempted since the last `reset`, `failOperation` or `failFromOperation`. */
  operationCount = 0;
  private firstFailingNumber = Infinity;
  private lastFailingNumber = Infinity;

  /** Fails one operation. The next operation has `operationNumber` 1. */
  failOperation(operationNumber: number): void {
    this.setFailingRange(operationNumber, operationNumber);
  }

  /** Fails that operation and all later ones, cleanup included, as if the process were killed. */
  failFromOperation(operationNumber: number): void {
    this.setFailingRange(operationNumber, Infinity);
  }

  reset(): void {
    this.setFailingRange(Infinity, Infinity);
  }

  /** Called by a stand-in before each operation. Throws if that operation is to fail. */
  recordOperation(description: string): void {
    this.operationCount += 1;
    const { operationCount, firstFailingNumber, lastFailingNumber } = this;
    if (operationCount >= firstFailingNumber && operationCount <= lastFailingNumber) {
      throw new Error(`Injected failure at operation ${operationCount}: ${description}`);
    }
  }

  private setFailingRange(firstNumber: number, lastNumber: number): void {
    this.operationCount = 0;
    this.firstFailingNumber = firstNumber;
    this.lastFailingNumber = lastNumber;
  }
}
