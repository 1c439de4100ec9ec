package seed

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"sanpoint.app/server/internal/audit"
	"sanpoint.app/server/internal/services"
	"sanpoint.app/server/internal/staff"
)

// StaffPassword is the password of every test login of the console.
const StaffPassword = "sanpoint-demo"

var staffLogins = []staff.Member{
	{Email: "operator@aoba.example", Name: "Aoba Operator", Role: audit.Operator, Municipality: "A"},
	{Email: "manager@aoba.example", Name: "Aoba Manager", Role: audit.Manager, Municipality: "A"},
	{Email: "operator@minato.example", Name: "Minato Operator", Role: audit.Operator, Municipality: "B"},
	{Email: "manager@minato.example", Name: "Minato Manager", Role: audit.Manager, Municipality: "B"},
	{Email: "admin@sanpoint.example", Name: "Program Administrator", Role: audit.Admin},
}

// LoadStaff creates the console's test logins.
func LoadStaff(ctx context.Context, services *services.Services) error {
	passwordHash := staff.HashPassword(StaffPassword)
	for _, login := range staffLogins {
		_, err := services.Database.Pool.Exec(ctx, `
			INSERT INTO staff (id, email, name, role, municipality, password_hash, created_at)
			VALUES ($1, $2, $3, $4, nullif($5, ''), $6, $7)`,
			GetStaffActor(login.Role, login.Municipality).StaffID, login.Email, login.Name, login.Role, login.Municipality,
			passwordHash, services.Clock.Now())
		if err != nil {
			return fmt.Errorf("create staff login %s: %w", login.Email, err)
		}
	}
	return nil
}

// GetStaffActor returns the test login with role in municipality, which is "" for the admin.
func GetStaffActor(role audit.Role, municipality string) audit.Actor {
	staffID := uuid.NewSHA1(uuid.NameSpaceOID, []byte(string(role)+municipality))
	return audit.Actor{StaffID: staffID, Role: role, Municipality: municipality}
}
